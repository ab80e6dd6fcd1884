import { adjustStock } from './adjustStock.js';
import { applyPriceList } from './applyPriceList.js';
import { confirmCompositions } from './confirmCompositions.js';
import { createProduct } from './createProduct.js';
import { previewPriceList } from './previewPriceList.js';
import { saveSupplier } from './saveSupplier.js';
import { updateProduct } from './updateProduct.js';

export const catalogueArea = {
  callables: {
    adjustStock,
    applyPriceList,
    confirmCompositions,
    createProduct,
    previewPriceList,
    saveSupplier,
    updateProduct,
  },
};
