import { getOpeningStatus } from '@kushal/domain/facilities/openingHours.js';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters.js';
import { Row } from '../Row.js';
import { Tag } from '../Tag.js';

const TONE_BY_STATE = {
  always_open: 'success',
  open: 'success',
  closed: 'warning',
  unknown: 'neutral',
};

const describeStatus = (
  { state, closesAt, nextOpening },
  t,
  { formatClockTime, formatWeekday }
) => {
  if (state === 'open') return t('hours.openUntil', { time: formatClockTime(closesAt) });
  if (state !== 'closed') return t(`hours.${state}`);
  const time = formatClockTime(nextOpening.time);
  return nextOpening.dayOffset === 0
    ? t('hours.opensAt', { time })
    : t('hours.opensOn', { time, day: formatWeekday(nextOpening.weekday) });
};

/** Whether `facility` is open at `weekTime`, and its price band. Children are further tags. */
export const FacilityTags = ({ facility, weekTime, children }) => {
  const { t } = useTranslation('facilities');
  const formatters = useFormatters();
  const status = getOpeningStatus(facility, weekTime);

  return (
    <Row wrap>
      <Tag tone={TONE_BY_STATE[status.state]} label={describeStatus(status, t, formatters)} />
      {facility.priceBand && <Tag label={t(`priceBands.${facility.priceBand}`)} />}
      {children}
    </Row>
  );
};
