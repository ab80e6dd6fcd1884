import { getLocalTime } from '@kushal/domain/reminders/localTime.js';
import { SNOOZE_MINUTES } from '@kushal/domain/reminders/limits.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters.js';
import { describeDose } from '../../localization/describeReminder.js';
import { SPACING } from '../../styles/tokens.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { Button } from '../../widgets/Button.js';
import { Column } from '../../widgets/Column.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Row } from '../../widgets/Row.js';
import { isDoseOpen } from './doseStatuses.js';
import { DoseStatusIcon } from './DoseStatusIcon.js';
import { MedicinePictogram } from './MedicinePictogram.js';
import { useDoseAnswer } from './useDoseAnswer.js';
import { useFamilyName } from './useFamilyName.js';

/** One dose with its status. While it is open it has the skip, snooze and taken buttons. */
export const DoseRow = ({ dose, onSelect }) => {
  const { t } = useTranslation('reminders');
  const { formatClockTime } = useFormatters();
  const answerDose = useDoseAnswer();
  const { reminder, status, log } = dose;
  const familyName = useFamilyName(reminder.profileId);

  const statusTexts = {
    skipped: t('statuses.skipped'),
    unanswered: t('statuses.unanswered'),
    snoozed:
      log?.snoozedUntil &&
      t('snoozedUntil', { time: formatClockTime(getLocalTime(log.snoozedUntil)) }),
  };

  return (
    <Column>
      <ListRow
        leading={<MedicinePictogram form={reminder.form} />}
        overline={statusTexts[status]}
        title={reminder.label}
        subtitle={joinDetails(describeDose(reminder, t), familyName)}
        trailing={<DoseStatusIcon status={status} />}
        onPress={() => onSelect(dose.id)}
      />
      {isDoseOpen(dose) && (
        <Column gap="xs" style={styles.actions}>
          <Row align="stretch">
            <Button
              fill
              variant="outlined"
              label={t('skip')}
              onPress={() => answerDose(dose, 'skipped')}
            />
            <Button fill label={t('markTaken')} onPress={() => answerDose(dose, 'taken')} />
          </Row>
          {status === 'due' && (
            <Button
              variant="text"
              isCompact
              icon="alarm-snooze"
              label={t('snooze', { minutes: SNOOZE_MINUTES })}
              onPress={() => answerDose(dose, 'snoozed')}
            />
          )}
        </Column>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  actions: { paddingBottom: SPACING.md },
});
