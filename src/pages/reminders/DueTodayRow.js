import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters.js';
import { useIsTextLarge } from '../../hooks/useIsTextLarge.js';
import { describeDose } from '../../localization/describeReminder.js';
import { SPACING } from '../../styles/tokens.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { Column } from '../../widgets/Column.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Row } from '../../widgets/Row.js';
import { isDoseOpen } from './doseStatuses.js';
import { DoseStatusIcon } from './DoseStatusIcon.js';
import { useDoseAnswer } from './useDoseAnswer.js';
import { useFamilyName } from './useFamilyName.js';

export const DueTodayRow = ({ dose, isToday, onSelect }) => {
  const { t } = useTranslation('reminders');
  const { clock, period } = useFormatters().splitClockTime(dose.time);
  const answerDose = useDoseAnswer();
  const familyName = useFamilyName(dose.reminder.profileId);
  const isTextLarge = useIsTextLarge();

  return (
    <Row wrap justify="flex-end" style={styles.row}>
      <Column style={[styles.details, isTextLarge && styles.fullWidth]}>
        <ListRow
          leading={
            <Column align="center" style={styles.time}>
              <AppText variant="strong">{clock}</AppText>
              <AppText variant="caption" color="secondaryText">
                {period}
              </AppText>
            </Column>
          }
          overline={!isToday && t('calendar.yesterday')}
          title={dose.reminder.label}
          subtitle={joinDetails(describeDose(dose.reminder, t), familyName)}
          trailing={!isDoseOpen(dose) && <DoseStatusIcon status={dose.status} />}
          onPress={() => onSelect(dose.id)}
        />
      </Column>
      {isDoseOpen(dose) && (
        <Button
          isCompact
          variant="outlined"
          label={t('markTaken')}
          onPress={() => answerDose(dose, 'taken')}
          style={styles.button}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  time: { minWidth: 44 },
  row: { rowGap: 0 },
  details: { flexGrow: 1, flexBasis: 150 },
  fullWidth: { flexBasis: '100%' },
  button: { marginVertical: SPACING.sm },
});
