import { formatPaise } from '@kushal/domain/common/money.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DIAGNOSTIC_ROUTES } from '../../routes/diagnostics.js';
import { SPACING } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { Icon } from '../../widgets/Icon.js';
import { Row } from '../../widgets/Row.js';
import { Tag } from '../../widgets/Tag.js';

/** A test's price at one lab, with its preparation and a button that requests it. */
export const TestOfferCard = memo(({ labTest, title, subtitle, isCheapest }) => {
  const { t } = useTranslation('diagnostics');
  const navigation = useNavigation();

  return (
    <Card testID="test-offer" style={styles.card}>
      <Row align="flex-start" gap="md">
        <Column fill>
          <AppText variant="strong">{title}</AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="secondaryText">
              {subtitle}
            </AppText>
          )}
        </Column>
        <AppText variant="emphasis">{formatPaise(labTest.pricePaise)}</AppText>
      </Row>
      {labTest.preparation !== '' && (
        <Row align="flex-start" gap="xs">
          <Icon name="information-outline" size={18} color="secondaryText" />
          <AppText variant="caption" color="secondaryText">
            {labTest.preparation}
          </AppText>
        </Row>
      )}
      <Row>
        <Row wrap gap="xs" style={styles.tags}>
          {isCheapest && <Tag tone="success" label={t('offers.cheapest')} />}
          <Tag
            tone={labTest.homeCollection ? 'info' : 'neutral'}
            label={t(labTest.homeCollection ? 'homeCollection' : 'labOnly')}
          />
        </Row>
        <Button
          isCompact
          variant={isCheapest ? 'filled' : 'outlined'}
          label={t('visit.request')}
          accessibilityHint={title}
          onPress={() => navigation.navigate(DIAGNOSTIC_ROUTES.LAB_VISIT, { testId: labTest.id })}
          style={styles.button}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  tags: { flex: 1 },
  button: { maxWidth: '50%' },
});
