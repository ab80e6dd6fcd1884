import { formatPaise } from '@kushal/domain/common/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { Column } from '../../widgets/Column.js';
import { Icon } from '../../widgets/Icon.js';
import { Row } from '../../widgets/Row.js';

/** A line of `planOrder`: what goes into the cart, and what falls short. */
export const OrderLine = ({ line: { name, product, quantity, neededCount, issue }, onSearch }) => {
  const { t } = useTranslation('prescriptions');
  const color = issue ? 'warning' : 'success';

  return (
    <Row gap="md" align="flex-start" style={styles.line}>
      <Icon name={issue ? 'alert-outline' : 'check-circle'} color={color} />
      <Column fill>
        <Row wrap gap="xs" justify="space-between">
          <AppText variant="strong">{name}</AppText>
          {quantity > 0 && (
            <AppText variant="strong">{formatPaise(product.pricePaise * quantity)}</AppText>
          )}
        </Row>
        {quantity > 0 && (
          <AppText
            variant="caption"
            color="secondaryText"
          >{`${t('order.packCount', { count: quantity })} · ${product.packLabel}`}</AppText>
        )}
        {issue && (
          <AppText variant="caption" color={color}>
            {t(`order.issues.${issue}`, { neededCount, quantity })}
          </AppText>
        )}
        {quantity === 0 && (
          <Button
            variant="outlined"
            isCompact
            icon="magnify"
            label={t('order.search')}
            onPress={() => onSearch(name)}
            style={styles.searchButton}
          />
        )}
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  searchButton: { alignSelf: 'flex-start', marginTop: SPACING.sm },
  line: { paddingVertical: SPACING.md },
});
