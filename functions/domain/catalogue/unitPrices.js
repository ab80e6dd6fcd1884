/** Returns the paise, not rounded, for one tablet, millilitre or other unit; null without a size. */
export const getPricePerUnit = ({ pricePaise, packSize }) =>
  packSize ? pricePaise / packSize : null;

/**
 * Returns the whole percent that one unit of `alternative` saves against one of `product`, rounded
 * down. Returns null when it saves nothing or the packs are measured in different units.
 */
export const getSavingPercent = (product, alternative) => {
  if (!product.packSize || !alternative.packSize || product.packUnit !== alternative.packUnit) {
    return null;
  }
  // Cross-multiplying keeps whole numbers exact.
  const cost = product.pricePaise * alternative.packSize;
  const percent = Math.floor(((cost - alternative.pricePaise * product.packSize) * 100) / cost);
  return percent > 0 ? percent : null;
};
