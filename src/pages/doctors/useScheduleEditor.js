import { DomainError } from '@kushal/domain/common/DomainError.js';
import { EMPTY_SCHEDULE } from '@kushal/domain/doctors/schedule.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  useSaveScheduleMutation,
  useWatchScheduleQuery,
} from '../../database/doctors/practiceApi.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { usePrompt } from '../../hooks/usePrompt.js';
import { selectUserId } from '../../selectors/session.js';
import { AppText } from '../../widgets/AppText.js';
import { Avatar } from '../../widgets/Avatar.js';
import { BottomSheet } from '../../widgets/BottomSheet.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { ListRow } from '../../widgets/ListRow.js';

const AffectedSheet = ({ appointments, onAnswer }) => {
  const { t } = useTranslation('doctors');
  const { formatDateTime } = useFormatters();
  const ids = appointments.map(({ id }) => id);

  const footer = (
    <Column gap="sm">
      <Button label={t('affected.keep')} onPress={() => onAnswer({ keptAppointmentIds: ids })} />
      <Button
        variant="outlined"
        tone="error"
        label={t('affected.cancel')}
        onPress={() => onAnswer({ cancelledAppointmentIds: ids })}
      />
      <Button variant="text" label={t('actions.notNow')} onPress={() => onAnswer(null)} />
    </Column>
  );

  return (
    <BottomSheet
      isVisible
      title={t('affected.title', { count: ids.length })}
      footer={footer}
      onClose={() => onAnswer(null)}
    >
      <AppText color="secondaryText">{t('affected.message')}</AppText>
      <Card isList>
        {appointments.map(({ id, patientName, start }) => (
          <ListRow
            key={id}
            leading={<Avatar name={patientName} />}
            title={patientName}
            subtitle={formatDateTime(start)}
          />
        ))}
      </Card>
    </BottomSheet>
  );
};

/**
 * Follows and changes the signed-in doctor's schedule. `changeSchedule(getNextSchedule)` asks
 * about affected bookings in `affectedSheet`, which the page renders, and resolves to whether it
 * saved.
 */
export const useScheduleEditor = () => {
  const scheduleQuery = useWatchScheduleQuery(useSelector(selectUserId));
  const [saveSchedule] = useSaveScheduleMutation();
  const { question: appointments, requestAnswer, submitAnswer } = usePrompt();
  const schedule = scheduleQuery.currentData === null ? EMPTY_SCHEDULE : scheduleQuery.currentData;

  const sendSchedule = async (nextSchedule, answer) => {
    try {
      await saveSchedule({ ...nextSchedule, ...answer }).unwrap();
      return true;
    } catch (error) {
      if (error.reason !== 'appointments_affected') throw error;
      const nextAnswer = await requestAnswer(error.details.appointments);
      return nextAnswer ? sendSchedule(nextSchedule, nextAnswer) : false;
    }
  };

  return {
    scheduleQuery: { ...scheduleQuery, currentData: schedule },
    changeSchedule: async getNextSchedule => {
      // A save replaces the whole schedule, so it must start from the stored one.
      if (!schedule) throw new DomainError('unreachable');
      return sendSchedule(getNextSchedule(schedule));
    },
    affectedSheet: appointments && (
      <AffectedSheet appointments={appointments} onAnswer={submitAnswer} />
    ),
  };
};
