import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters.js';
import { SPACING } from '../../styles/tokens.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { AppText } from '../../widgets/AppText.js';
import { Avatar } from '../../widgets/Avatar.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { ListRow } from '../../widgets/ListRow.js';
import { formatPatient } from './formatPatient.js';
import { RequestActions } from './RequestActions.js';

/** An unanswered request on the doctor's dashboard. */
export const RequestCard = memo(({ appointment, now, onOpen }) => {
  const { t } = useTranslation('appointments');
  const { formatDateTime } = useFormatters();
  const { id, start, mode, patient, reason } = appointment;

  return (
    <Card style={styles.card}>
      <Column>
        <ListRow
          leading={<Avatar name={patient?.name} />}
          title={formatPatient(appointment, t)}
          subtitle={joinDetails(formatDateTime(start), t(`shortModes.${mode}`))}
          onPress={() => onOpen(id)}
        />
        {reason !== '' && <AppText style={styles.reason}>{reason}</AppText>}
        <RequestActions appointment={appointment} now={now} />
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  reason: { marginBottom: SPACING.md },
});
