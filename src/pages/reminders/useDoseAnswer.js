import { SNOOZE_MINUTES } from '@kushal/domain/reminders/limits.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { answerDoses, undoAnswer } from '../../actions/reminders.js';
import { useToast } from '../../hooks/useToast.js';

/** Returns `answerDose(dose, status)`, which records the answer and offers to undo it. */
export const useDoseAnswer = () => {
  const { t } = useTranslation('reminders');
  const dispatch = useDispatch();
  const showToast = useToast();

  return (dose, status) => {
    showToast({
      message: t(`answered.${status}`, { label: dose.reminder.label, minutes: SNOOZE_MINUTES }),
      actionLabel: t('actions.undo'),
      onAction: () => dispatch(undoAnswer(dose)),
    });
    return dispatch(answerDoses([dose], status));
  };
};
