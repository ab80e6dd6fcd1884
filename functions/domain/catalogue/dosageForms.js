import { memoize } from '../common/memoize.js';

/**
 * Dosage forms and the words that name them. When a product names several, the earliest wins, so
 * "powder for injection" is an injection. `form` is the group that the app shows. `route` is the
 * default; a type with none gets a composition key only when the product names its route.
 */
const DOSAGE_TYPES = [
  { type: 'kit', form: 'kit', words: 'kit combikit combipack' },
  {
    type: 'inhalation-capsule',
    form: 'inhaler',
    route: 'inhaled',
    words: 'rotacap transcap respicap instacap redicap octacap',
  },
  { type: 'respule', form: 'inhaler', route: 'inhaled', words: 'respule transpule nebuliser' },
  {
    type: 'inhaler',
    form: 'inhaler',
    route: 'inhaled',
    words: 'inhaler transhaler autohaler multihaler',
  },
  { type: 'inhalation', form: 'inhaler', words: 'inhalation' },
  { type: 'infusion', form: 'injection', route: 'parenteral', words: 'infusion' },
  { type: 'injection', form: 'injection', route: 'parenteral', words: 'injection inj' },
  { type: 'suppository', form: 'suppository', route: 'rectal', words: 'suppository suppositorie' },
  { type: 'pessary', form: 'suppository', route: 'vaginal', words: 'pessary pessarie' },
  { type: 'lozenge', form: 'tablet', route: 'oral', words: 'lozenge pastille' },
  { type: 'tablet', form: 'tablet', route: 'oral', words: 'tablet tab caplet' },
  { type: 'capsule', form: 'capsule', route: 'oral', words: 'capsule cap softgel' },
  { type: 'patch', form: 'patch', route: 'skin', words: 'patch patche' },
  { type: 'drops', form: 'drops', isLiquid: true, words: 'drop' },
  { type: 'spray', form: 'spray', words: 'spray' },
  { type: 'shampoo', form: 'lotion', route: 'skin', words: 'shampoo' },
  { type: 'soap', form: 'soap', route: 'skin', words: 'soap' },
  { type: 'lotion', form: 'lotion', route: 'skin', isLiquid: true, words: 'lotion' },
  { type: 'ointment', form: 'cream', route: 'skin', words: 'ointment oint' },
  { type: 'cream', form: 'cream', route: 'skin', words: 'cream' },
  { type: 'gel', form: 'cream', route: 'skin', words: 'gel jelly' },
  { type: 'rinse', form: 'solution', route: 'mouth', isLiquid: true, words: 'gargle mouthwash' },
  {
    type: 'liquid',
    form: 'syrup',
    route: 'oral',
    isLiquid: true,
    words: 'syrup syp suspension susp expectorant linctus elixir',
  },
  { type: 'liquid', form: 'solution', isLiquid: true, words: 'solution liquid emulsion' },
  { type: 'granules', form: 'powder', route: 'oral', words: 'granule sachet' },
  { type: 'powder', form: 'powder', words: 'powder' },
  { type: 'injection', form: 'injection', route: 'parenteral', words: 'cartridge penfill pen' },
  { type: 'injection', form: 'injection', route: 'parenteral', words: 'vial ampoule amp' },
];

const ROUTE_WORDS = {
  ear: 'ear otic',
  eye: 'eye ophthalmic opthalmic',
  mouth: 'mouth dental gum buccal',
  nasal: 'nasal intranasal',
  oral: 'oral',
  rectal: 'rectal',
  skin: 'topical dusting scalp transdermal',
  sublingual: 'sublingual',
  vaginal: 'vaginal vt',
};

/** Release types stay apart: a twice-daily SR tablet is no substitute for a once-daily XL. */
const RELEASE_WORDS = {
  chewable: 'chewable',
  cr: 'cr controlled',
  depot: 'depot',
  dr: 'dr ec delayed enteric resistant',
  dt: 'dt dispersible',
  effervescent: 'effervescent',
  er: 'er xr extended',
  la: 'la',
  md: 'md odt disintegrating dissolving',
  mr: 'mr modified',
  od: 'od',
  pr: 'pr prolonged',
  sl: 'sl',
  sr: 'sr dsr lsr sustained retard chrono',
  tr: 'tr timed',
  xl: 'xl',
};

const DEVICE_WORDS = {
  cartridge: 'cartridge cartrige penfill refill',
  pen: 'pen flexpen flextouch kwikpen solostar dispopen',
  vial: 'vial',
};

const indexWords = entries =>
  new Map(entries.flatMap(([value, words]) => words.split(' ').map(word => [word, value])));

const addPlurals = words => words.replace(/\w+/g, '$& $&s');

const TYPE_INDEX_BY_WORD = indexWords(
  DOSAGE_TYPES.map(({ words }, index) => [index, addPlurals(words)])
);
const ROUTE_BY_WORD = indexWords(Object.entries(ROUTE_WORDS));
const RELEASE_BY_WORD = indexWords(Object.entries(RELEASE_WORDS));
const DEVICE_BY_WORD = indexWords(Object.entries(DEVICE_WORDS));

const lookUpWords = (words, valueByWord) =>
  [
    ...new Set(words.filter(word => valueByWord.has(word)).map(word => valueByWord.get(word))),
  ].sort();

const KEYWORDS = new Set(
  [TYPE_INDEX_BY_WORD, ROUTE_BY_WORD, RELEASE_BY_WORD, DEVICE_BY_WORD].flatMap(index => [
    ...index.keys(),
  ])
);

/** Dots are dropped first, so that "S.R." is one word. */
const extractKeywords = text =>
  text
    .toLowerCase()
    .replace(/\b([a-z])\.([a-z])\b/g, '$1$2')
    .split(/[^a-z]+/)
    .filter(word => KEYWORDS.has(word))
    .join(' ');

/** Packs and compositions repeat across a catalogue, and names do not. */
const extractCachedKeywords = memoize(extractKeywords);

/** Removes the words of lower-case `text` that `parseDosageForm` reads as a form or a release. */
export const removeFormWords = text =>
  text.replace(/[a-z]+/g, word =>
    TYPE_INDEX_BY_WORD.has(word) || RELEASE_BY_WORD.has(word) || word === 'release' ? '' : word
  );

const classifyKeywords = memoize(keywords => {
  const words = keywords.split(' ');
  const dosageType = DOSAGE_TYPES[Math.min(...lookUpWords(words, TYPE_INDEX_BY_WORD))];
  if (!dosageType) return null;

  const { type, form, isLiquid = false } = dosageType;
  const route = lookUpWords(words, ROUTE_BY_WORD).join('+') || (dosageType.route ?? null);
  const isDrops = type === 'liquid' && /ear|eye|nasal/.test(route);
  const isSyrup = type === 'liquid' && route === 'oral';
  return {
    type: isDrops ? 'drops' : type,
    form: (isDrops && 'drops') || (isSyrup && 'syrup') || form,
    route,
    isLiquid,
    releaseTypes: lookUpWords(words, RELEASE_BY_WORD),
    devices: lookUpWords(words, DEVICE_BY_WORD),
  };
});

/**
 * Returns `{ type, form, route, isLiquid, releaseTypes, devices }` for the words of a product's
 * name, pack and composition, or null when they name no dosage form.
 */
export const parseDosageForm = ({ name, packLabel, composition }) =>
  classifyKeywords(
    `${extractKeywords(name)} ${extractCachedKeywords(packLabel)} ${extractCachedKeywords(composition)}`
  );
