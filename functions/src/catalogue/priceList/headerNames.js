const SALT_COLUMN_NUMBERS = [1, 2, 3, 4, 5, 6];

export const SALT_FIELDS = SALT_COLUMN_NUMBERS.map(number => `salt${number}`);

const splitNames = text => text.split(/,\s*/);

/**
 * Each field's header names, preferred first. "Rate" and "PTR" are absent on purpose: they are a
 * distributor's trade price, not the MRP.
 */
export const PRICE_LIST_HEADER_NAMES = {
  itemCode: splitNames(`item code, product code, sku, code, item id, product id, item no,
    material code, id`),
  name: splitNames(`product name, item name, medicine name, drug name, name, brand name, product,
    item, medicine, item description, product description, particulars, description, brand`),
  composition: splitNames(`composition, salt composition, salt, salts, salt name, generic name,
    generic, molecule, active ingredients, ingredients, content, contents`),
  ...Object.fromEntries(
    SALT_COLUMN_NUMBERS.map(number => [
      `salt${number}`,
      ['composition', 'short composition', 'salt', 'ingredient'].map(name => `${name} ${number}`),
    ])
  ),
  strength: ['strength'],
  packLabel: splitNames('pack size label, pack label, pack, packing, pack size, packaging, pkg'),
  manufacturer: splitNames(`manufacturer, manufacturer name, company, company name, mfr, mfg by,
    mfg, marketer, marketed by`),
  supplierName: splitNames('supplier, supplier name, distributor, vendor'),
  category: splitNames('category, product category'),
  mrpPaise: splitNames('mrp, maximum retail price, max retail price, new mrp, retail price, price'),
  discountPct: splitNames('discount, disc, discount pct, discount percent, discount percentage'),
  stock: splitNames(`stock, closing stock, current stock, stock qty, available qty, qty, quantity,
    in stock`),
  rxRequired: splitNames(`rx, rx required, prescription, prescription required,
    requires prescription`),
  drugSchedule: splitNames('schedule, drug schedule'),
  discontinued: splitNames('is discontinued, discontinued'),
  active: splitNames('active, is active, status'),
};
