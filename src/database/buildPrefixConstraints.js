import { where } from 'firebase/firestore';

/** Sorts after every character of a name key or a pin code. */
const PREFIX_END = '\uf8ff';

/** Returns the constraints that match the documents whose `field` starts with `prefix`. */
export const buildPrefixConstraints = (field, prefix) => [
  where(field, '>=', prefix),
  where(field, '<', prefix + PREFIX_END),
];
