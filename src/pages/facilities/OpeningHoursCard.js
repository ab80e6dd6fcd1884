import { WEEKDAYS_FROM_MONDAY } from '@kushal/domain/common/time.js';
import { listPeriods } from '@kushal/domain/facilities/openingHours.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters.js';
import { SPACING } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Row } from '../../widgets/Row.js';

/** The weekly hours of `facility`, with today in bold. */
export const OpeningHoursCard = ({ facility: { open24h, hours }, today }) => {
  const { t } = useTranslation('facilities');
  const { formatClockTime, formatWeekday } = useFormatters();

  if (hours.length === 0) {
    return (
      <Card isList>
        <ListRow icon="clock-outline" title={t(open24h ? 'hours.everyDay' : 'hours.callFirst')} />
      </Card>
    );
  }

  const formatPeriod = ({ opensAt, closesAt }) =>
    opensAt === '00:00' && closesAt === '00:00'
      ? t('hours.always_open')
      : `${formatClockTime(opensAt)} – ${formatClockTime(closesAt)}`;

  return (
    <Card style={styles.card}>
      {WEEKDAYS_FROM_MONDAY.map(weekday => {
        const variant = weekday === today ? 'strong' : 'body';
        const periodsText = listPeriods(hours, weekday).map(formatPeriod).join('\n');
        return (
          <Row wrap key={weekday} accessible align="flex-start" justify="space-between">
            <AppText variant={variant}>{formatWeekday(weekday)}</AppText>
            <AppText variant={variant} align="right" color={periodsText ? 'text' : 'secondaryText'}>
              {periodsText || t('hours.closed')}
            </AppText>
          </Row>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
