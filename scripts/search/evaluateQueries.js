import { createSearchEngine } from '@kushal/domain/search/createSearchEngine.js';

export const TOP_RESULT_COUNT = 5;

/** Returns a Map from each text of `texts` to the first five products that the app would show. */
export const evaluateQueries = async (texts, dataSource) => {
  const engine = createSearchEngine({ dataSource });
  const productsByText = new Map();
  for (const text of texts) {
    const { products } = await engine.fetchPage({ text });
    productsByText.set(text, products.slice(0, TOP_RESULT_COUNT));
  }
  return productsByText;
};
