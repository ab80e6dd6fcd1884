import { addDays, getKolkataDate } from '@kushal/domain/common/time.js';
import { findVisitDateError } from '@kushal/domain/diagnostics/labRequestRules.js';
import { MAX_DAYS_AHEAD } from '@kushal/domain/diagnostics/limits.js';

import { useFormatters } from '../../hooks/useFormatters.js';
import { useNow } from '../../hooks/useNow.js';
import { Chip } from '../../widgets/Chip.js';
import { Column } from '../../widgets/Column.js';
import { DateField } from '../../widgets/form/DateField.js';
import { Row } from '../../widgets/Row.js';

const QUICK_DAY_COUNT = 3;

/** A date from today on, with chips for the next days on which `lab` is not closed. */
export const VisitDateField = ({ lab, ...fieldProps }) => {
  const { formatDay } = useFormatters();
  const now = useNow();
  const today = getKolkataDate(now);
  const quickDates = Array.from({ length: 7 }, (_, dayOffset) => addDays(today, dayOffset))
    .filter(date => !lab || !findVisitDateError({ date, lab }, now))
    .slice(0, QUICK_DAY_COUNT);

  return (
    <Column gap="sm">
      <DateField minimumDate={today} maximumDate={addDays(today, MAX_DAYS_AHEAD)} {...fieldProps} />
      <Row wrap>
        {quickDates.map(date => (
          <Chip
            key={date}
            label={formatDay(date, today)}
            isSelected={date === fieldProps.value}
            onPress={() => fieldProps.onChange(date)}
          />
        ))}
      </Row>
    </Column>
  );
};
