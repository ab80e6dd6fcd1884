import { getKeyText } from './searchKeys.js';

export const createTerm = (key, productCount) => ({ key, text: getKeyText(key), productCount });

/** Encodes terms as `dolo:12 dolobak ~paracetamol:900`. A count of 1 is left out. */
export const encodeTerms = terms =>
  terms
    .map(({ key, productCount }) => (productCount > 1 ? `${key}:${productCount}` : key))
    .join(' ');

const decodeTerm = entry => {
  const separatorIndex = entry.indexOf(':');
  if (separatorIndex < 0) return createTerm(entry, 1);
  return createTerm(entry.slice(0, separatorIndex), Number(entry.slice(separatorIndex + 1)));
};

export const decodeTerms = text => (text ? text.split(' ').map(decodeTerm) : []);
