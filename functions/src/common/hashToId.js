import { hash } from 'node:crypto';

const ID_LENGTH = 24;

/** Hashed ids make a repeated create idempotent, and spread bulk writes over the key range. */
export const hashToId = data => hash('sha256', data).slice(0, ID_LENGTH);
