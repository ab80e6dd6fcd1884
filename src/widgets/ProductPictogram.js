import { Pictogram } from './Pictogram.js';

const NAMES_BY_FORM = {
  tablet: 'tabletStrip',
  capsule: 'capsule',
  syrup: 'syrupBottle',
  solution: 'syrupBottle',
  injection: 'injection',
  cream: 'tube',
  lotion: 'cosmetic',
  soap: 'cosmetic',
  drops: 'drops',
  spray: 'drops',
  inhaler: 'inhaler',
  powder: 'mortar',
};

export const CATEGORY_PICTOGRAMS = {
  medicine: 'capsule',
  health: 'mortar',
  cosmetic: 'cosmetic',
  equipment: 'equipment',
};

/** A tile that shows the `form` of `product`, or its `category` when the form has no drawing. */
export const ProductPictogram = ({ product, size = 56 }) => (
  <Pictogram
    name={NAMES_BY_FORM[product.form] ?? CATEGORY_PICTOGRAMS[product.category] ?? 'capsule'}
    size={size}
    tone="primary"
  />
);
