import { groupBy } from '@kushal/domain/common/groupBy.js';
import { getLocalDate } from '@kushal/domain/reminders/localTime.js';
import { useState } from 'react';

import { useFormatters } from '../../hooks/useFormatters.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { Icon } from '../../widgets/Icon.js';
import { Row } from '../../widgets/Row.js';
import { DoseRow } from './DoseRow.js';
import { DoseSheet } from './DoseSheet.js';

const getTimeIcon = time => {
  if (time < '04:00' || time >= '20:00') return 'weather-night';
  return time < '17:00' ? 'white-balance-sunny' : 'weather-sunset';
};

/** `doses` in one card for each time. A heading names the day when it is not `date`. */
export const DoseGroups = ({ doses, date, now }) => {
  const { formatClockTime, formatDay } = useFormatters();
  const [selectedId, setSelectedId] = useState(null);
  const selectedDose = doses.find(({ id }) => id === selectedId);

  const formatHeading = dose =>
    [dose.date !== date && formatDay(dose.date, getLocalDate(now)), formatClockTime(dose.time)]
      .filter(Boolean)
      .join(', ');

  return (
    <>
      {groupBy(doses, ({ dueAt }) => dueAt).map(group => (
        <Column key={group[0].dueAt} gap="sm">
          <Row>
            <Icon name={getTimeIcon(group[0].time)} size={20} color="secondaryText" />
            <AppText variant="strong" role="heading">
              {formatHeading(group[0])}
            </AppText>
          </Row>
          <Card isList>
            {group.map(dose => (
              <DoseRow key={dose.id} dose={dose} onSelect={setSelectedId} />
            ))}
          </Card>
        </Column>
      ))}
      {selectedDose && (
        <DoseSheet dose={selectedDose} now={now} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
};
