import { listDoctorTransitions } from '@kushal/domain/appointments/appointmentRules.js';
import { getKolkataDate, TIME_FORMAT, toKolkataMoment } from '@kushal/domain/common/time.js';
import { getSlotInterval } from '@kushal/domain/doctors/generateSlots.js';
import { canJoinVideoVisit } from '@kushal/domain/video/room.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters.js';
import { useIsTextLarge } from '../../hooks/useIsTextLarge.js';
import { SPACING } from '../../styles/tokens.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { Column } from '../../widgets/Column.js';
import { Row } from '../../widgets/Row.js';
import { Touchable } from '../../widgets/Touchable.js';
import { formatPatient } from './formatPatient.js';
import { JoinVideoButton } from './JoinVideoButton.js';
import { StatusTag } from './StatusTag.js';
import { useSetStatus } from './useSetStatus.js';

const RowAction = ({ appointment, now }) => {
  const { t } = useTranslation('appointments');
  const setStatus = useSetStatus(appointment);

  if (canJoinVideoVisit(appointment, now) && now < getSlotInterval(appointment).end) {
    return <JoinVideoButton isCompact appointment={appointment} now={now} />;
  }
  if (!listDoctorTransitions(appointment, now).includes('completed')) {
    return <StatusTag status={appointment.status} />;
  }
  return (
    <Button
      isCompact
      variant="outlined"
      label={t('doctor.complete')}
      onPress={() => setStatus('completed')}
    />
  );
};

/** An appointment in the doctor's day, with the one action that is due. */
export const ScheduleRow = memo(({ appointment, now, hasDate, onOpen }) => {
  const { t } = useTranslation('appointments');
  const { formatDay, splitClockTime } = useFormatters();
  const isTextLarge = useIsTextLarge();
  const { id, start, mode, emergency, reason } = appointment;
  const { clock, period } = splitClockTime(toKolkataMoment(start).format(TIME_FORMAT));
  const details = joinDetails(
    hasDate && formatDay(getKolkataDate(start)),
    emergency && t('emergency.tag'),
    (mode === 'video' || reason === '') && t(`shortModes.${mode}`),
    reason
  );

  return (
    <Row wrap justify="flex-end" style={styles.row}>
      <Touchable
        onPress={() => onOpen(id)}
        style={[styles.summary, isTextLarge && styles.fullWidth]}
      >
        <Column align="center" style={styles.time}>
          <AppText variant="strong">{clock}</AppText>
          <AppText variant="caption" color="secondaryText">
            {period}
          </AppText>
        </Column>
        <Column fill>
          <AppText variant="strong">{formatPatient(appointment, t)}</AppText>
          <AppText
            variant="caption"
            color={emergency ? 'error' : 'secondaryText'}
            numberOfLines={2}
          >
            {details}
          </AppText>
        </Column>
      </Touchable>
      <View style={styles.action}>
        <RowAction appointment={appointment} now={now} />
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    minWidth: '58%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  fullWidth: { minWidth: '100%' },
  time: { minWidth: 44 },
  action: { paddingVertical: SPACING.sm },
  row: { rowGap: 0 },
});
