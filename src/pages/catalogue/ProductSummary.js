import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useIsPinCodeServedQuery } from '../../database/account/serviceAreasApi.js';
import { useGetProductSupplierQuery } from '../../database/catalogue/productsApi.js';
import { useIsTextLarge } from '../../hooks/useIsTextLarge.js';
import { selectArea } from '../../selectors/settings.js';
import { SPACING } from '../../styles/tokens.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { Divider } from '../../widgets/Divider.js';
import { Icon } from '../../widgets/Icon.js';
import { ProductPictogram } from '../../widgets/ProductPictogram.js';
import { ProductPrice } from '../../widgets/ProductPrice.js';
import { Row } from '../../widgets/Row.js';
import { Tag } from '../../widgets/Tag.js';
import { formatPricePerUnit } from './formatPricePerUnit.js';
import { StockLabel } from './StockLabel.js';
import { isAvailable } from './stockStatus.js';

const DetailRow = ({ icon, label, value, color }) => (
  <Row gap="md">
    <Icon name={icon} color={color ?? 'secondaryText'} />
    <Column fill>
      {label && (
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
      )}
      <AppText variant={label ? 'strong' : 'body'} color={color}>
        {value}
      </AppText>
    </Column>
  </Row>
);

/** Names the pin code only once the server has said whether it is served. */
const DeliveryRow = () => {
  const { t } = useTranslation('catalogue');
  const pinCode = useSelector(selectArea)?.pinCode;
  const { currentData: isServed } = useIsPinCodeServedQuery(pinCode ?? skipToken);

  if (isServed === false) {
    return (
      <DetailRow
        icon="truck-remove-outline"
        color="warning"
        value={t('product.noDeliveryTo', { pinCode })}
      />
    );
  }
  const value = t(isServed ? 'product.freeDeliveryTo' : 'product.freeDelivery', { pinCode });
  return <DetailRow icon="truck-fast-outline" value={value} />;
};

export const ProductSummary = ({ product }) => {
  const { t } = useTranslation('catalogue');
  const { currentData: supplier } = useGetProductSupplierQuery(product.supplierId ?? skipToken);
  const isTextLarge = useIsTextLarge();
  const origin = joinDetails(product.manufacturer, product.packLabel);

  return (
    <Card style={styles.card}>
      <Row gap="md" align="flex-start">
        {!isTextLarge && <ProductPictogram product={product} size={84} />}
        <Column fill gap="xs">
          <AppText variant="heading">{product.name}</AppText>
          {Boolean(origin) && (
            <AppText variant="caption" color="secondaryText">
              {origin}
            </AppText>
          )}
          {product.rxRequired && (
            <Row>
              <Tag icon="prescription" label={t('product.rxNeeded')} />
            </Row>
          )}
        </Column>
      </Row>
      <Column>
        <ProductPrice product={product} variant="amount" />
        <StockLabel product={product} prefix={formatPricePerUnit(product, t)} />
      </Column>
      {(Boolean(product.composition) || isAvailable(product)) && <Divider />}
      {Boolean(product.composition) && (
        <DetailRow
          icon="flask-outline"
          label={t('product.composition')}
          value={product.composition}
        />
      )}
      {isAvailable(product) && <DeliveryRow />}
      {supplier && supplier.name !== product.manufacturer && (
        <DetailRow icon="store-outline" label={t('product.supplier')} value={supplier.name} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
});
