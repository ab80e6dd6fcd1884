const WORD_MARKER = '~';

/** The key of a product's brand, which is the first token of its name, is the token itself. */
export const isBrandKey = key => !key.startsWith(WORD_MARKER);

/** Returns the key of a salt or of a later word of a name: `~paracetamol`. */
export const buildWordKey = word => `${WORD_MARKER}${word}`;

/** Returns the key of two tokens of one product: `dolo|650`. */
export const buildPairKey = (word, qualifier) => `${word}|${qualifier}`;

/** Returns the text of a brand key or a word key. */
export const getKeyText = key => (isBrandKey(key) ? key : key.slice(WORD_MARKER.length));
