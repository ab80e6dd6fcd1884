import { listCurrentDoses } from '@kushal/domain/reminders/history.js';
import { getLocalDate } from '@kushal/domain/reminders/localTime.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { REMINDER_ROUTES } from '../../routes/reminders.js';
import { selectConfirmedAppointments } from '../../selectors/reminders.js';
import { Card } from '../../widgets/Card.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { DoseSheet } from './DoseSheet.js';
import { DueTodayRow } from './DueTodayRow.js';
import { RefillNotice } from './RefillNotice.js';
import { RestrictionNotice } from './RestrictionNotice.js';
import { useReminders } from './useReminders.js';

/** Home's part of the area: today's doses, refills, and whatever would keep an alert from arriving. */
export const DueTodaySection = () => {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const appointments = useSelector(selectConfirmedAppointments);
  const { reminders, doseLogs, now } = useReminders();
  const [selectedId, setSelectedId] = useState(null);

  const doses = listCurrentDoses({ reminders, doseLogs, now });
  const selectedDose = doses.find(({ id }) => id === selectedId);
  const expectsAlerts =
    reminders.some(({ active }) => active) || appointments.some(({ start }) => start > now);

  return (
    <>
      {expectsAlerts && <RestrictionNotice restrictionTypes={['notifications']} />}
      {doses.length > 0 && (
        <>
          <SectionHeader
            title={t('dueToday')}
            actionLabel={t('actions.seeAll')}
            onAction={() => navigation.navigate(REMINDER_ROUTES.REMINDERS)}
          />
          <Card isList>
            {doses.map(dose => (
              <DueTodayRow
                key={dose.id}
                dose={dose}
                isToday={dose.date === getLocalDate(now)}
                onSelect={setSelectedId}
              />
            ))}
          </Card>
        </>
      )}
      {reminders.map(reminder => (
        <RefillNotice key={reminder.id} reminder={reminder} doseLogs={doseLogs} now={now} />
      ))}
      {selectedDose && (
        <DoseSheet dose={selectedDose} now={now} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
};
