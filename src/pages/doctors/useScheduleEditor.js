import { DomainError } from '@kushal/domain/common/DomainError.js';
import { EMPTY_SCHEDULE } from '@kushal/domain/doctors/schedule.js';
import { useSelector } from 'react-redux';

import {
  useSaveScheduleMutation,
  useWatchScheduleQuery,
} from '../../database/doctors/practiceApi.js';
import { usePrompt } from '../../hooks/usePrompt.js';
import { selectUserId } from '../../selectors/session.js';
import { AffectedAppointmentsSheet } from './AffectedAppointmentsSheet.js';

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
      <AffectedAppointmentsSheet appointments={appointments} onAnswer={submitAnswer} />
    ),
  };
};
