import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters.js';
import { AppText } from '../../widgets/AppText.js';
import { Avatar } from '../../widgets/Avatar.js';
import { BottomSheet } from '../../widgets/BottomSheet.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { ListRow } from '../../widgets/ListRow.js';

/** Asks whether to keep or cancel the `appointments` that a schedule change no longer covers. */
export const AffectedAppointmentsSheet = ({ appointments, onAnswer }) => {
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
