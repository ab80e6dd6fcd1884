import fc from 'fast-check';

import { LANGUAGES } from '../common/languages.js';
import { listAudienceLanguages } from './listAudienceLanguages.js';

test('the English version serves a language that has no translation', () => {
  expect(listAudienceLanguages('en', ['en', 'bn'])).toEqual(['en', 'hi']);
});

test('each reader gets exactly one version of an article that is published in English', () => {
  fc.assert(
    fc.property(fc.subarray(['bn', 'hi']), translations => {
      const audiences = LANGUAGES.flatMap(language =>
        listAudienceLanguages(language, ['en', ...translations])
      );

      expect(audiences.sort()).toEqual(['bn', 'en', 'hi']);
    })
  );
});
