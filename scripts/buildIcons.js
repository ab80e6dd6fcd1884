import { writeFileSync } from 'node:fs';

import { GLYPHS_PATH, listStringLiterals, selectGlyphs } from './icons/iconNames.js';

const glyphs = selectGlyphs(listStringLiterals());
writeFileSync(GLYPHS_PATH, `${JSON.stringify(glyphs, null, 2)}\n`);
console.log(`${GLYPHS_PATH}: ${Object.keys(glyphs).length} icons`);
