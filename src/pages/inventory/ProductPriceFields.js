import { MAX_DISCOUNT_PCT } from '@kushal/domain/catalogue/limits.js';
import { calculateUnitPrice, formatPaise, parseRupees } from '@kushal/domain/common/money.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseCountInput } from './formValues.js';
import { StockAdjustmentSheet } from './StockAdjustmentSheet.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { FieldRow } from '../../widgets/form/FieldRow.js';
import { FormField } from '../../widgets/form/FormField.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';
import { ListRow } from '../../widgets/ListRow.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { SwitchRow } from '../../widgets/SwitchRow.js';

/** The price and stock part of `ProductForm`. A stored `product` changes stock by a difference. */
export const ProductPriceFields = ({ control, product }) => {
  const { t } = useTranslation('inventory');
  const [isAdjusting, setIsAdjusting] = useState(false);
  const [mrpText, discountText] = useWatch({ control, name: ['mrpPaise', 'discountPct'] });
  const mrpPaise = parseRupees(mrpText);
  const discountPct = parseCountInput(discountText);
  const hasPrice = mrpPaise > 0 && discountPct !== null && discountPct <= MAX_DISCOUNT_PCT;

  return (
    <>
      <SectionHeader title={t('product.priceSection')} />
      <FieldRow>
        <FormTextField
          fill
          control={control}
          name="mrpPaise"
          label={t('product.mrp')}
          inputMode="decimal"
        />
        <FormTextField
          fill
          control={control}
          name="discountPct"
          label={t('product.discount')}
          inputMode="numeric"
          selectTextOnFocus
        />
      </FieldRow>
      {!product && (
        <FormTextField
          control={control}
          name="stock"
          label={t('product.openingStock')}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      <Card isList>
        {hasPrice && (
          <ListRow
            title={t('product.sellingPrice')}
            trailing={
              <AppText variant="emphasis">
                {formatPaise(calculateUnitPrice({ mrpPaise, discountPct }))}
              </AppText>
            }
          />
        )}
        {product && (
          <ListRow
            title={t('stock.count', { stock: product.stock })}
            trailing={
              <Button
                isCompact
                variant="outlined"
                label={t('stock.adjust')}
                onPress={() => setIsAdjusting(true)}
              />
            }
          />
        )}
        <FormField
          component={SwitchRow}
          control={control}
          name="active"
          title={t('fields.active')}
          subtitle={t('product.activeHint')}
        />
      </Card>
      <StockAdjustmentSheet
        product={isAdjusting && product}
        onClose={() => setIsAdjusting(false)}
      />
    </>
  );
};
