import { COLORS } from '../../styles/tokens.js';

const ROUNDED = { strokeLinecap: 'round', strokeLinejoin: 'round' };

export const OUTLINE = { ...ROUNDED, stroke: COLORS.text, strokeWidth: 2 };

export const ACCENT = { ...ROUNDED, stroke: COLORS.illustration, strokeWidth: 3, fill: 'none' };
