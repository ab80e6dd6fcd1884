import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../hooks/useFormatters.js';
import { SPACING } from '../styles/tokens.js';
import { formatDose } from '../utilities/formatDose.js';
import { joinDetails } from '../utilities/joinDetails.js';
import { AppText } from './AppText.js';
import { Column } from './Column.js';
import { Row } from './Row.js';
import { Tag } from './Tag.js';

/** One prescribed medicine: its name, dose, food timing, duration and times. */
export const PrescriptionItem = ({ item }) => {
  const { t } = useTranslation('prescriptions');
  const { formatClockTime } = useFormatters();
  const directions = [
    formatDose(item, t),
    item.foodTiming !== 'any' && t(`foodTimings.${item.foodTiming}`),
    t('dayCount', { count: item.dayCount }),
  ];

  return (
    <Column>
      <AppText variant="strong">{item.name}</AppText>
      {Boolean(item.composition) && (
        <AppText variant="caption" color="secondaryText">
          {item.composition}
        </AppText>
      )}
      <AppText>{joinDetails(...directions)}</AppText>
      <Row wrap gap="xs" style={styles.times}>
        {item.times.map(time => (
          <Tag key={time} icon="clock-outline" label={formatClockTime(time)} />
        ))}
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  times: { marginTop: SPACING.xs },
});
