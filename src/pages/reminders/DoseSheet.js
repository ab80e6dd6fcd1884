import { SNOOZE_MINUTES } from '@kushal/domain/reminders/limits.js';
import { getLocalDate, getLocalTime } from '@kushal/domain/reminders/localTime.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { undoAnswer } from '../../actions/reminders.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { describeDose } from '../../localization/describeReminder.js';
import { REMINDER_ROUTES } from '../../routes/reminders.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { BottomSheet } from '../../widgets/BottomSheet.js';
import { Button } from '../../widgets/Button.js';
import { ListRow } from '../../widgets/ListRow.js';
import { isDoseAnswered } from './doseStatuses.js';
import { DoseStatusIcon } from './DoseStatusIcon.js';
import { useDoseAnswer } from './useDoseAnswer.js';
import { useFamilyName } from './useFamilyName.js';

/** Every action for one dose: answer it early or late, snooze it, or undo its answer. */
export const DoseSheet = ({ dose, now, onClose }) => {
  const { t } = useTranslation('reminders');
  const { formatClockTime, formatDay } = useFormatters();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnReminderPage = useRoute().name === REMINDER_ROUTES.REMINDER;
  const answerDose = useDoseAnswer();
  const { reminder, status, log } = dose;
  const familyName = useFamilyName(reminder.profileId);

  const withSheetClosed = action => () => {
    onClose();
    return action();
  };
  const formatLocal = (date, time) =>
    `${formatDay(date, getLocalDate(now))}, ${formatClockTime(time)}`;
  const openReminder = () =>
    navigation.navigate(REMINDER_ROUTES.REMINDER, { reminderId: reminder.id });

  return (
    <BottomSheet isVisible title={reminder.label} onClose={onClose}>
      <ListRow
        leading={<DoseStatusIcon status={status} />}
        overline={formatLocal(dose.date, dose.time)}
        title={joinDetails(describeDose(reminder, t), familyName)}
        subtitle={
          isDoseAnswered(dose)
            ? t(`answeredAt.${status}`, {
                time: formatLocal(getLocalDate(log.answeredAt), getLocalTime(log.answeredAt)),
              })
            : t(`statuses.${status}`)
        }
      />
      {isDoseAnswered(dose) ? (
        <Button
          variant="outlined"
          icon="undo"
          label={t('actions.undo')}
          onPress={withSheetClosed(() => dispatch(undoAnswer(dose)))}
        />
      ) : (
        <>
          <Button
            icon="check"
            label={t('markTaken')}
            onPress={withSheetClosed(() => answerDose(dose, 'taken'))}
          />
          {status === 'due' && (
            <Button
              variant="outlined"
              icon="alarm-snooze"
              label={t('snooze', { minutes: SNOOZE_MINUTES })}
              onPress={withSheetClosed(() => answerDose(dose, 'snoozed'))}
            />
          )}
          <Button
            variant="outlined"
            label={t('skip')}
            onPress={withSheetClosed(() => answerDose(dose, 'skipped'))}
          />
        </>
      )}
      {!isOnReminderPage && (
        <Button variant="text" label={t('openReminder')} onPress={withSheetClosed(openReminder)} />
      )}
    </BottomSheet>
  );
};
