import { dispatchAction } from '../preview/openPreview.js';

/** Empties the cached result of a paged query whose list is never empty in the sample data. */
export const emptyPagedQuery = async (page, endpointName) => {
  const cacheKeys = await page.evaluate(() =>
    Object.keys(window.kushal.store.getState().api.queries)
  );
  await dispatchAction(page, 'api/queries/queryResultPatched', {
    queryCacheKey: cacheKeys.find(key => key.startsWith(`${endpointName}(`)),
    patches: [{ op: 'replace', path: ['pages'], value: [[]] }],
  });
};
