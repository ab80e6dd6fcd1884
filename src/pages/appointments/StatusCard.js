import { isUpcomingAppointment } from '@kushal/domain/appointments/appointmentRules.js';
import { canJoinVideoVisit } from '@kushal/domain/video/room.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { Icon } from '../../widgets/Icon.js';
import { Row } from '../../widgets/Row.js';
import { StepIndicator } from '../../widgets/StepIndicator.js';
import { STATUS_STYLES } from './StatusTag.js';

const PROGRESS_STATUSES = ['requested', 'confirmed', 'completed'];

const getMessageKey = (appointment, now) => {
  const { status, changedBy, emergency, mode } = appointment;
  if (['declined', 'cancelled'].includes(status)) return `${status}.${changedBy}`;
  if (status !== 'confirmed') return status;
  if (!isUpcomingAppointment(appointment, now)) return 'confirmed.past';
  if (emergency) return 'confirmed.emergency';
  return canJoinVideoVisit(appointment, now) ? 'confirmed.joinable' : `confirmed.${mode}`;
};

/** Tells the patient where an appointment stands and what happens next. */
export const StatusCard = ({ appointment, now }) => {
  const { t } = useTranslation('appointments');
  const { status, statusReason } = appointment;
  const { tone, icon } = STATUS_STYLES[status];

  return (
    <Card tone={tone} aria-live="polite" style={styles.card}>
      <Row gap="md">
        <Column fill gap="xs">
          <AppText variant="heading" maxFontSizeMultiplier={1.5}>
            {t(`statusTitles.${status}`)}
          </AppText>
          <AppText variant="caption" color={tone}>
            {t(`statusMessages.${getMessageKey(appointment, now)}`)}
          </AppText>
        </Column>
        <Icon name={icon} size={40} color={tone} />
      </Row>
      {statusReason && <AppText>{t('quotedReason', { reason: statusReason })}</AppText>}
      {isUpcomingAppointment(appointment, now) && !appointment.emergency && (
        <StepIndicator
          labels={PROGRESS_STATUSES.map(name => t(`progress.${name}`))}
          currentIndex={PROGRESS_STATUSES.indexOf(status) + 1}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
});
