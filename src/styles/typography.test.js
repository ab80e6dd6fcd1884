import { getFontLanguage, getMaxFontScale } from './typography.js';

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

test.each([
  ['ordinary words', 'Telmisartan 40 mg', 2],
  ['a 15-letter word', 'Amaltas Multispeciality Hospital', 1.6],
  ['a 22-letter word', 'Electroencephalography', 1.25],
  ['an e-mail address', 'We sent a code to rina.das@kushal.example.', 2],
  ['a long word in a paragraph', `${'Drink water. '.repeat(6)}Take Hydrochlorothiazide.`, 2],
])('limits the font scale of body text with %s', (description, text, expectedScale) => {
  expect(getMaxFontScale('body', text)).toBe(expectedScale);
});
