import { FULFILMENT_STATUSES, isOpen } from '@kushal/domain/orders/orderState.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters.js';
import { COLORS, SPACING } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { Icon } from '../../widgets/Icon.js';
import { Row } from '../../widgets/Row.js';
import { formatCancellation } from './describeOrder.js';

const MARKER_SIZE = 24;

const MARKERS = {
  done: { icon: 'check-circle', color: 'success' },
  current: { icon: 'record-circle', color: 'primary' },
  upcoming: { icon: 'circle-outline', color: 'outline' },
  cancelled: { icon: 'close-circle', color: 'error' },
};

const listSteps = ({ status, statusTimes }) =>
  status === 'cancelled'
    ? [...FULFILMENT_STATUSES.filter(step => statusTimes[step]), status]
    : FULFILMENT_STATUSES;

const getMarkerName = (order, step) => {
  if (step === 'cancelled') return 'cancelled';
  if (!order.statusTimes[step]) return 'upcoming';
  return step === order.status && isOpen(order) ? 'current' : 'done';
};

const TimelineStep = ({ order, step, isLast }) => {
  const { t } = useTranslation('orders');
  const { formatDateTime } = useFormatters();
  const markerName = getMarkerName(order, step);
  const { icon, color } = MARKERS[markerName];
  const time = order.statusTimes[step];

  return (
    <Row gap="md" align="stretch" accessible>
      <Column align="center">
        <Icon name={icon} color={color} size={MARKER_SIZE} />
        {!isLast && (
          <View style={[styles.connector, markerName === 'done' && styles.doneConnector]} />
        )}
      </Column>
      <Column fill style={!isLast && styles.stepText}>
        <AppText variant="strong" color={time ? 'text' : 'secondaryText'}>
          {t(`statuses.${step}`)}
        </AppText>
        {time && (
          <AppText variant="caption" color="secondaryText">
            {formatDateTime(time)}
          </AppText>
        )}
        {step === 'cancelled' && (
          <AppText variant="caption">{formatCancellation(order.cancellation, t)}</AppText>
        )}
      </Column>
    </Row>
  );
};

/** Each status that the order has had, with its time, and those still to come. */
export const OrderTimeline = ({ order }) => {
  const steps = listSteps(order);

  return (
    <Card>
      <Column>
        {steps.map(step => (
          <TimelineStep key={step} order={order} step={step} isLast={step === steps.at(-1)} />
        ))}
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  connector: { flex: 1, width: 2, backgroundColor: COLORS.divider },
  doneConnector: { backgroundColor: COLORS.success },
  stepText: { paddingBottom: SPACING.md },
});
