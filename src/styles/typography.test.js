import { getFontLanguage } from './typography.js';

test.each([
  ['Bengali text in the Hindi app', 'প্যারাসিটামল', 'hi', 'bn'],
  ['Hindi text in the English app', 'बुखार है।', 'en', 'hi'],
  ['Bengali text with a danda in the English app', 'জ্বর আছে।', 'en', 'bn'],
  ['Latin text in the Hindi app', 'Telvora 40', 'hi', 'hi'],
  ['a Bengali name in a Hindi sentence', 'রিনা की दवाएँ', 'hi', 'hi'],
  ['a number', 112, 'bn', 'bn'],
])('selects the font of %s', (description, text, appLanguage, expected) => {
  expect(getFontLanguage(text, appLanguage)).toBe(expected);
});
