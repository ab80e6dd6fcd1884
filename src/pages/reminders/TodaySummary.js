import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters.js';
import { Notice } from '../../widgets/Notice.js';
import { isDoseAnswered } from './doseStatuses.js';
import { ProgressCard } from './ProgressCard.js';

/** How many of today's `doses` are taken, and what comes next. */
export const TodaySummary = ({ doses }) => {
  const { t } = useTranslation('reminders');
  const { formatClockTime } = useFormatters();
  if (doses.length === 0) return <Notice icon="calendar-check-outline" title={t('today.none')} />;

  const takenCount = doses.filter(({ status }) => status === 'taken').length;
  const openDoses = doses.filter(dose => !isDoseAnswered(dose));
  const nextDose = openDoses.find(({ status }) => status === 'soon' || status === 'upcoming');

  const getSubtitle = () => {
    if (openDoses.some(({ status }) => status === 'due')) return t('today.dueNow');
    if (nextDose) return t('today.nextAt', { time: formatClockTime(nextDose.time) });
    return openDoses.length > 0 ? t('today.markEarlier') : null;
  };

  return (
    <ProgressCard
      fraction={takenCount / doses.length}
      ringLabel={`${takenCount}/${doses.length}`}
      title={openDoses.length > 0 ? t('today.left', { count: openDoses.length }) : t('today.done')}
      subtitle={getSubtitle()}
    />
  );
};
