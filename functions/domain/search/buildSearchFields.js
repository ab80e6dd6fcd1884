import { getDiscountBand, getPriceBand } from './filters.js';
import { buildPairKey, buildWordKey } from './searchKeys.js';
import { isNumber, tokenize } from './tokenize.js';

/** These bound `searchKeys`, whose every element is an index entry. */
const MAX_TOKEN_COUNT = 20;
const MAX_LEAD_WORD_COUNT = 6;

const isWord = token => token.length > 1 && !isNumber(token);

const tokenizeProduct = ({ name, composition }) => {
  const nameTokens = tokenize(name);
  const salts = (composition ?? '')
    .split(/[+,]/)
    .map(tokenize)
    .filter(saltTokens => saltTokens.length > 0);
  return { nameTokens, salts, laterTokens: [...new Set(nameTokens.slice(1).concat(...salts))] };
};

const buildTermKeys = ({ nameTokens, laterTokens }) => [
  ...nameTokens.slice(0, 1),
  ...laterTokens.filter(isWord).map(buildWordKey),
];

/** Returns the product's entries in the vocabulary: its brand key and its word keys. */
export const listTermKeys = product => buildTermKeys(tokenizeProduct(product));

/** Pairs each word that can lead a query with each other token of the product. */
const buildPairKeys = ({ nameTokens, salts, laterTokens }, category) => {
  // A medicine is known by its brand or a salt; other goods also by a noun, as in "BP monitor".
  const nouns = category === 'medicine' ? [] : nameTokens.filter(isWord);
  const leadWords = new Set([...nameTokens.slice(0, 1), ...nouns, ...salts.map(([word]) => word)]);
  const qualifiers = laterTokens.slice(0, MAX_TOKEN_COUNT);
  return [...leadWords]
    .slice(0, MAX_LEAD_WORD_COUNT)
    .flatMap(word =>
      qualifiers.filter(token => token !== word).map(token => buildPairKey(word, token))
    );
};

/** Sorts a single salt before its combinations, then by name, with 500 before 1000. */
const buildSearchOrder = ({ nameTokens, salts }) => {
  const saltCount = Math.min(Math.max(salts.length, 1), 9);
  const padNumber = token => token.replace(/^\d+/, digits => digits.padStart(5, '0'));
  return [saltCount, ...nameTokens.map(padNumber)].join(' ');
};

/**
 * Returns the fields that search stores on a product. They derive from `name`, `composition`,
 * `category`, `pricePaise` and `discountPct`, and must be rebuilt when one of those changes.
 */
export const buildSearchFields = product => {
  const tokens = tokenizeProduct(product);
  return {
    searchKeys: [...buildTermKeys(tokens), ...buildPairKeys(tokens, product.category)],
    searchOrder: buildSearchOrder(tokens),
    priceBand: getPriceBand(product.pricePaise),
    discountBand: getDiscountBand(product.discountPct),
  };
};
