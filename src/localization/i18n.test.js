import { bnStrings } from './bn/strings.js';
import { enStrings } from './en/strings.js';
import { hiStrings } from './hi/strings.js';
import { getTranslator, i18n, translateError } from './i18n.js';

/** Returns `[key, text]` for each string, with keys such as account.signIn.resend. */
const flattenStrings = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value]]
      : flattenStrings(value, `${prefix}${key}.`)
  );

/** A singular form may spell out its count, so `count` is not compared. */
const mapPlaceholders = strings =>
  Object.fromEntries(
    flattenStrings(strings).map(([key, text]) => [
      key,
      new Set(text.match(/{{(?!count}})[^}]+}}/g)),
    ])
  );

describe.each([
  ['bn', bnStrings],
  ['hi', hiStrings],
])('%s', (language, strings) => {
  test('has every English key, with the same placeholders', () => {
    expect(mapPlaceholders(strings)).toEqual(mapPlaceholders(enStrings));
  });

  test('writes digits as 0-9', () => {
    expect(flattenStrings(strings).filter(([, text]) => /[০-৯०-९]/.test(text))).toEqual([]);
  });
});

test('each error reason is defined in one namespace', () => {
  const reasons = Object.values(enStrings).flatMap(({ errors = {} }) => Object.keys(errors));

  expect(reasons.filter((reason, index) => reasons.indexOf(reason) !== index)).toEqual([]);
});

test('text that is missing in the chosen language falls back to English', () => {
  i18n.addResource('en', 'common', 'englishOnly', 'English text');

  expect(getTranslator('bn', 'common')('englishOnly')).toBe('English text');

  delete enStrings.common.englishOnly;
});

test('an unknown error reason gets the general message', () => {
  expect(translateError(getTranslator('en', 'common'), { reason: 'from_a_newer_server' })).toBe(
    'Something went wrong. Please try again.'
  );
});
