import { ProductPictogram } from '../../widgets/ProductPictogram.js';

export const MedicinePictogram = ({ form, size = 44 }) => (
  <ProductPictogram product={{ category: 'medicine', form: form ?? 'tablet' }} size={size} />
);
