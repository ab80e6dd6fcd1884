import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters.js';
import { ConfirmSheet } from '../../widgets/ConfirmSheet.js';
import { IconButton } from '../../widgets/IconButton.js';
import { ListRow } from '../../widgets/ListRow.js';

export const LeaveRow = ({ leave, onRemove }) => {
  const { t } = useTranslation('doctors');
  const { formatClockTime, formatDay } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { date, endDate, startTime, endTime } = leave;

  return (
    <>
      <ListRow
        icon="beach"
        overline={t('slots.leave')}
        title={date === endDate ? formatDay(date) : `${formatDay(date)} – ${formatDay(endDate)}`}
        subtitle={startTime && `${formatClockTime(startTime)} – ${formatClockTime(endTime)}`}
        trailing={
          <IconButton
            icon="trash-can-outline"
            color="secondaryText"
            label={t('actions.remove')}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <ConfirmSheet
        isVisible={isSheetOpen}
        title={t('slots.removeLeave')}
        message={t('slots.removeLeaveMessage')}
        confirmLabel={t('actions.remove')}
        onConfirm={onRemove}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};
