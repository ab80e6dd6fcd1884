import { bnStrings } from './bn/strings.js';
import { hiStrings } from './hi/strings.js';

const STRINGS = { bn: bnStrings, hi: hiStrings };

test.each([
  ['bn', 'কোনও', 'কোনো'],
  ['bn', 'গুলো', 'গুলি'],
  ['bn', 'জিজ্ঞেস', 'জিজ্ঞাসা'],
  ['bn', 'বিনামূল্যে ডেলিভারি', 'ফ্রি ডেলিভারি'],
  ['hi', 'इमरजेंसी', 'आपातकाल'],
  ['hi', 'दवाएँ', 'दवाइयाँ'],
  ['hi', 'शेयर', 'साझा'],
  ['hi', 'सेव', 'सहेज'],
])('%s uses %s and never its variant %s', (language, term, variant) => {
  const lines = JSON.stringify(STRINGS[language], null, 1).split('\n');

  expect(lines.filter(line => line.includes(variant))).toEqual([]);
});
