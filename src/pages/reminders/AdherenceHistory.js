import { listDoseHistory, summarizeAdherence } from '@kushal/domain/reminders/history.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { AdherenceCalendar } from './AdherenceCalendar.js';
import { DoseGroups } from './DoseGroups.js';
import { ProgressCard } from './ProgressCard.js';

/** The share of doses taken in 30 days, their calendar, and the doses of the selected day. */
export const AdherenceHistory = ({ reminders, doseLogs, now }) => {
  const { t } = useTranslation('reminders');
  const { formatDay } = useFormatters();
  const [selectedDate, setSelectedDate] = useState(null);
  const days = useMemo(
    () => listDoseHistory({ reminders, doseLogs, now }),
    [reminders, doseLogs, now]
  );

  const today = days.at(-1);
  const { date, doses } = days.find(day => day.date === selectedDate) ?? today;
  const { takenCount, expectedCount } = summarizeAdherence(days.flatMap(day => day.doses));

  return (
    <>
      {expectedCount > 0 && (
        <ProgressCard
          fraction={takenCount / expectedCount}
          ringLabel={`${Math.floor((100 * takenCount) / expectedCount)}%`}
          title={t('adherence.summary', { takenCount, count: expectedCount })}
          subtitle={t('adherence.hint')}
        />
      )}
      <AdherenceCalendar days={days} selectedDate={date} onSelect={setSelectedDate} />
      <SectionHeader
        title={formatDay(date, today.date)}
        subtitle={doses.length === 0 && t('adherence.levels.nothingDue')}
      />
      <DoseGroups doses={doses} date={date} now={now} />
    </>
  );
};
