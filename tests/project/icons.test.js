import { readFileSync } from 'node:fs';

import { GLYPHS_PATH, listStringLiterals } from '../../scripts/icons/iconNames.js';

test('every icon name in src/ has a glyph; `npm run icons:build` adds a new one', () => {
  const glyphs = JSON.parse(readFileSync(GLYPHS_PATH, 'utf8'));
  const iconNames = listStringLiterals()
    .filter(({ isIconName }) => isIconName)
    .map(({ value }) => value);

  expect(iconNames).toContain('bell-outline');
  expect(iconNames.filter(name => !(name in glyphs))).toEqual([]);
});
