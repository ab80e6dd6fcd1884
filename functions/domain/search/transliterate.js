const DEVANAGARI_START = 0x0900;
const BENGALI_START = 0x0980;

/** Clusters that spell one English sound. Bengali is mapped to Devanagari after its own rules. */
const BENGALI_RULES = [
  [/[অএ]্যা/g, 'আ'],
  [/্যা?/g, 'া'],
  [/ও\u09af\u09bc/g, 'व'],
  [/\u09af\u09bc/g, 'य'],
  [/\u09af/g, 'ज'],
  [/ভ/g, 'व'],
  [/ৎ/g, 'त्'],
];

const parseTable = text => new Map(text.split(' ').map(entry => [entry[0], entry.slice(1)]));

const CONSONANTS = parseTable(
  'कk खkh गg घgh ङn चch छch जj झj ञn टt ठth डd ढdh णn तt थth दd धdh नn पp फf बb भbh मm यy रr लl ' +
    'ळl वv शsh षsh सs हh'
);
const VOWEL_SIGNS = parseTable('ाa िi ीi ुu ूu ृri ॅa ॆe ेe ैa ॉo ॊo ोo ौo ्');
const OTHER_LETTERS = parseTable('अa आa इi ईi उu ऊu ऋri ऍa एe ऐa ऑo ओo औo ंn ँn');

const isBengali = word => /[\u0980-\u09ff]/.test(word);

export const isIndic = word => /[\u0900-\u09ff]/.test(word);

/** The two Unicode blocks share their layout, so a fixed offset maps one to the other. */
const mapBengaliToDevanagari = word =>
  BENGALI_RULES.reduce(
    (text, [pattern, letters]) => text.replace(pattern, letters),
    word.normalize('NFC')
  ).replace(/[\u0980-\u09ff]/g, letter =>
    String.fromCharCode(letter.charCodeAt(0) - BENGALI_START + DEVANAGARI_START)
  );

/** Spells a Bengali or Devanagari word in Latin letters, by sound: डोलो is "dolo". */
export const transliterate = word => {
  const inherentVowel = isBengali(word) ? 'o' : 'a';
  const letters = [...mapBengaliToDevanagari(word).replace(/\u093c/g, '')];
  return letters
    .map((letter, index) => {
      if (!CONSONANTS.has(letter))
        return VOWEL_SIGNS.get(letter) ?? OTHER_LETTERS.get(letter) ?? '';
      const isVowelSilent = index === letters.length - 1 || VOWEL_SIGNS.has(letters[index + 1]);
      return CONSONANTS.get(letter) + (isVowelSilent ? '' : inherentVowel);
    })
    .join('')
    .replace(/n(?=[pb])/g, 'm');
};
