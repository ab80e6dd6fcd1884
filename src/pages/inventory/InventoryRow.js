import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../utilities/joinDetails.js';
import { StockTag } from './StockTag.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { Icon } from '../../widgets/Icon.js';
import { ProductPictogram } from '../../widgets/ProductPictogram.js';
import { ProductPrice } from '../../widgets/ProductPrice.js';
import { Row } from '../../widgets/Row.js';
import { Tag } from '../../widgets/Tag.js';
import { Touchable } from '../../widgets/Touchable.js';

/** A product in the operator's list. Both callbacks get the product's id. */
export const InventoryRow = memo(({ product, onEdit, onAdjustStock }) => {
  const { t } = useTranslation('inventory');
  const { id, name, packLabel, manufacturer, drugSchedule } = product;

  return (
    <Card>
      <Touchable onPress={() => onEdit(id)}>
        <Row gap="md">
          <ProductPictogram product={product} size={52} />
          <Column fill>
            <AppText variant="strong">{name}</AppText>
            <AppText variant="caption" color="secondaryText">
              {joinDetails(packLabel, manufacturer)}
            </AppText>
            <ProductPrice product={product} />
          </Column>
          <Icon name="chevron-right" color="secondaryText" />
        </Row>
      </Touchable>
      <Row justify="space-between" wrap>
        <Row gap="xs" wrap>
          {product.active ? (
            <StockTag stock={product.stock} />
          ) : (
            <Tag tone="neutral" label={t('list.filters.inactive')} />
          )}
          {drugSchedule !== 'none' && <Tag label={t(`schedules.${drugSchedule}`)} />}
        </Row>
        <Button
          isCompact
          variant="outlined"
          icon="plus-minus-variant"
          label={t('fields.stock')}
          aria-label={t('stock.adjustLabel', { name })}
          onPress={() => onAdjustStock(id)}
        />
      </Row>
    </Card>
  );
});
