import { saveTip } from './saveTip.js';

export const tipsArea = { callables: { saveTip } };
