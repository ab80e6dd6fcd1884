import { buildSelfProfileId } from '@kushal/domain/account/profiles.js';
import { canReviewAppointment } from '@kushal/domain/appointments/appointmentRules.js';
import { toKolkataMoment } from '@kushal/domain/common/time.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters.js';
import { APPOINTMENT_ROUTES } from '../../routes/appointments.js';
import { COLORS, RADII, SPACING } from '../../styles/tokens.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { Icon } from '../../widgets/Icon.js';
import { Row } from '../../widgets/Row.js';
import { Tag } from '../../widgets/Tag.js';
import { StatusTag } from './StatusTag.js';

const DateTile = ({ start }) => {
  const { t } = useTranslation();
  const startMoment = toKolkataMoment(start);

  return (
    <Column align="center" aria-hidden style={styles.tile}>
      <AppText variant="label" color="primary">
        {t(`calendar.months.${startMoment.month()}`)}
      </AppText>
      <AppText variant="emphasis">{startMoment.date()}</AppText>
    </Column>
  );
};

/** A patient's appointment, in a list or on Home. */
export const AppointmentCard = memo(({ appointment }) => {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { id, start, mode, status, doctorName, patient, profileId, userId } = appointment;
  const isForSelf = profileId === buildSelfProfileId(userId);

  return (
    <Card
      onPress={() => navigation.navigate(APPOINTMENT_ROUTES.APPOINTMENT, { appointmentId: id })}
    >
      <Row gap="md">
        <DateTile start={start} />
        <Column fill>
          <AppText variant="strong">
            {doctorName ? t('doctorName', { name: doctorName }) : t('doctors:formerDoctor')}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {joinDetails(formatDateTime(start), t(`shortModes.${mode}`))}
          </AppText>
          <Row wrap gap="xs" style={styles.tags}>
            <StatusTag status={status} />
            {!isForSelf && <Tag tone="neutral" icon="account-outline" label={patient.name} />}
            {canReviewAppointment(appointment) && (
              <Tag tone="primary" icon="star-outline" label={t('list.notRated')} />
            )}
          </Row>
        </Column>
        <Icon name="chevron-right" color="secondaryText" />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: {
    minWidth: 52,
    padding: 6,
    borderRadius: RADII.control,
    backgroundColor: COLORS.primaryTint,
  },
  tags: { marginTop: SPACING.xs },
});
