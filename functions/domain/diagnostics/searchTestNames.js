import { buildNameKey } from '../facilities/buildNameKey.js';

/** Everyday, Bengali and Hindi words for a word in a test's name. */
const SYNONYMS = {
  sugar: 'glucose diabetes সুগার ডায়াবেটিস शुगर मधुमेह',
  glucose: 'sugar diabetes সুগার ডায়াবেটিস शुगर मधुमेह',
  hba1c: 'sugar diabetes সুগার ডায়াবেটিস शुगर मधुमेह',
  blood: 'রক্ত ব্লাড खून रक्त ब्लड',
  cbc: 'haemoglobin hemoglobin হিমোগ্লোবিন हीमोग्लोबिन',
  thyroid: 'tsh থাইরয়েড थायराइड थायरॉइड',
  lipid: 'cholesterol লিপিড কোলেস্টেরল लिपिड कोलेस्ट्रॉल',
  liver: 'lft jaundice লিভার জন্ডিস लिवर पीलिया',
  kidney: 'kft renal creatinine কিডনি किडनी गुर्दा',
  urine: 'প্রস্রাব ইউরিন पेशाब यूरिन',
  vitamin: 'ভিটামিন विटामिन',
  dengue: 'ডেঙ্গু ডেঙ্গি डेंगू',
  ecg: 'heart ইসিজি হার্ট ईसीजी दिल',
  ray: 'xray এক্স রে এক্সরে एक्स रे एक्सरे',
  ultrasound: 'usg sonography আলট্রাসাউন্ড अल्ट्रासाउंड',
};

/** Words that people add to any test's name. */
const FILLER_WORDS = ['test', 'tests', 'টেস্ট', 'পরীক্ষা', 'टेस्ट', 'जांच', 'जाँच'];

const listSearchWords = testKey =>
  testKey
    .split(' ')
    .flatMap(word => (Object.hasOwn(SYNONYMS, word) ? [word, ...SYNONYMS[word].split(' ')] : word));

/** Keeps the `{ testKey }` entries in which every word of `query` starts a word or its synonym. */
export const searchTestNames = (tests, query) => {
  const queryWords = buildNameKey(query)
    .split(' ')
    .filter(queryWord => !FILLER_WORDS.includes(queryWord));
  return tests.filter(({ testKey }) => {
    const words = listSearchWords(testKey);
    return queryWords.every(queryWord => words.some(word => word.startsWith(queryWord)));
  });
};
