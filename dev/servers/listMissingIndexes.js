/** Their filters combine freely, so Firestore merges one two-field index for each filter. */
const MERGED_SORT_FIELDS = ['searchOrder'];

const describeIndex = ({ collectionGroup, queryScope, fields }) => {
  const fieldTexts = fields.map(
    ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`
  );
  return `${collectionGroup} (${queryScope}): ${fieldTexts.join(', ')}`;
};

const splitMergedIndex = index => {
  const sortField = index.fields.at(-1);
  if (!MERGED_SORT_FIELDS.includes(sortField.fieldPath)) return [index];
  return index.fields.slice(0, -1).map(field => ({ ...index, fields: [field, sortField] }));
};

/** Describes each index that `usedIndexes` need and `declaredIndexes` lack. */
export const listMissingIndexes = (usedIndexes, declaredIndexes) => {
  const declared = new Set(declaredIndexes.map(describeIndex));
  const used = new Set(usedIndexes.flatMap(splitMergedIndex).map(describeIndex));
  return [...used].filter(description => !declared.has(description)).sort();
};
