import { calculateUnitPrice } from '@kushal/domain/common/money.js';
import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded } from './session.js';

/**
 * The fields of a product that the cart shows and checks without a connection. `pricedAt` is the
 * instant at which its price was last known to be current.
 */
const PRODUCT_FIELDS = [
  'id',
  'name',
  'category',
  'form',
  'packLabel',
  'rxRequired',
  'drugSchedule',
  'mrpPaise',
  'discountPct',
  'stock',
  'active',
  'pricedAt',
];

/**
 * An account's quantities are in the `cartItems` replica, and a guest's are here until sign-in.
 * `idempotencyKey` is set from the first attempt at an order until the order is known to exist.
 */
const initialState = {
  guestQuantities: {},
  productsById: {},
  previousUnitPrices: {},
  prescriptionRecordId: null,
  idempotencyKey: null,
};

const pickCartFields = product =>
  Object.fromEntries(PRODUCT_FIELDS.map(field => [field, product[field]]));

const storeProduct = (state, product) => {
  const storedProduct = state.productsById[product.id];
  if (storedProduct && calculateUnitPrice(storedProduct) !== calculateUnitPrice(product)) {
    state.previousUnitPrices[product.id] = calculateUnitPrice(storedProduct);
  }
  state.productsById[product.id] = pickCartFields(product);
};

/** A product that another device added and that is no longer readable has no known details. */
const buildUnknownProduct = id => ({ id, name: '', mrpPaise: 0, discountPct: 0, stock: 0 });

const slice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    productAdded: (state, { payload: product }) => {
      state.productsById[product.id] = pickCartFields(product);
      delete state.previousUnitPrices[product.id];
    },
    productRemoved: (state, { payload: productId }) => {
      delete state.guestQuantities[productId];
      delete state.productsById[productId];
      delete state.previousUnitPrices[productId];
    },
    /** `products` are those of `productIds` that are still sold. */
    productsRefreshed: (state, { payload: { productIds, products, pricedAt } }) => {
      productIds.forEach(productId => {
        const lastKnownProduct = state.productsById[productId] ?? buildUnknownProduct(productId);
        const product = products.find(({ id }) => id === productId);
        storeProduct(state, { ...(product ?? { ...lastKnownProduct, active: false }), pricedAt });
      });
    },
    guestQuantityChanged: (state, { payload: { productId, quantity } }) => {
      state.guestQuantities[productId] = quantity;
    },
    guestCartMerged: state => {
      state.guestQuantities = {};
    },
    prescriptionAttached: (state, { payload: recordId }) => {
      state.prescriptionRecordId = recordId;
    },
    checkoutStarted: (state, { payload: idempotencyKey }) => {
      state.idempotencyKey = idempotencyKey;
    },
    checkoutCompleted: state => {
      state.idempotencyKey = null;
      state.prescriptionRecordId = null;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const {
  checkoutCompleted,
  checkoutStarted,
  guestCartMerged,
  guestQuantityChanged,
  prescriptionAttached,
  productAdded,
  productRemoved,
  productsRefreshed,
} = slice.actions;
export const cartReducer = slice.reducer;
