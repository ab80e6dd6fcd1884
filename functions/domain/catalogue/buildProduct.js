import { calculateUnitPrice } from '../common/money.js';
import { buildSearchFields } from '../search/buildSearchFields.js';
import { joinCompositionKey } from './buildCompositionKey.js';
import { formatComposition } from './composition.js';
import { parseDosageForm } from './dosageForms.js';
import { resolveDrugSchedule } from './drugSchedules.js';
import { buildIdentityKey, buildNameKey } from './nameKeys.js';
import { formatPackLabel, parsePack } from './packs.js';

/** Applies the defaults, and derives every field of a product except those of search. */
export const deriveProductFields = ({
  itemCode = null,
  name,
  category = 'medicine',
  composition: compositionText = '',
  isCompositionComplete = true,
  packLabel: packText = '',
  manufacturer = '',
  supplierId = null,
  rxRequired = category === 'medicine',
  drugSchedule: declaredSchedule = 'none',
  mrpPaise,
  discountPct = 0,
  stock = 0,
  active = true,
}) => {
  const composition = formatComposition(compositionText);
  const packLabel = formatPackLabel(packText);
  const dosageForm = parseDosageForm({ name, packLabel, composition });
  const form = category === 'equipment' ? null : (dosageForm?.form ?? null);
  const { packSize, packUnit } = parsePack({ packLabel, form });
  const drugSchedule = resolveDrugSchedule({ name, composition, drugSchedule: declaredSchedule });

  return {
    itemCode,
    name,
    nameKey: buildNameKey(name),
    identityKey: buildIdentityKey({ name, manufacturer, packLabel }),
    category,
    composition,
    isCompositionComplete,
    compositionKey: isCompositionComplete
      ? joinCompositionKey({ name, composition, dosageForm, packUnit })
      : null,
    form,
    packLabel,
    packSize,
    packUnit,
    manufacturer,
    supplierId,
    rxRequired: rxRequired || drugSchedule !== 'none',
    drugSchedule,
    mrpPaise,
    discountPct,
    pricePaise: calculateUnitPrice({ mrpPaise, discountPct }),
    stock,
    active,
  };
};

/**
 * Builds a complete `products` document, without its id, from the fields that an operator or a
 * price list supplies. Derived fields in the input are ignored, so a stored product can be edited
 * with `buildProduct({ ...product, ...changes })`.
 */
export const buildProduct = fields => {
  const product = deriveProductFields(fields);
  return { ...product, ...buildSearchFields(product) };
};
