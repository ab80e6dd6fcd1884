import { buildValidators } from './validators/buildValidators.js';

await buildValidators();
