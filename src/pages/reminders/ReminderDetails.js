import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { changeReminderActive } from '../../actions/reminders.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { describeDays, describeDose, describeTimes } from '../../localization/describeReminder.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { Card } from '../../widgets/Card.js';
import { ListRow } from '../../widgets/ListRow.js';
import { SwitchRow } from '../../widgets/SwitchRow.js';
import { MedicinePictogram } from './MedicinePictogram.js';
import { TabletCountSheet } from './TabletCountSheet.js';
import { useFamilyName } from './useFamilyName.js';
import { useSupply } from './useSupply.js';

/** A reminder's medicine, schedule and tablet count, with the switch that pauses it. */
export const ReminderDetails = ({ reminder, doseLogs, now }) => {
  const { t } = useTranslation('reminders');
  const { formatDate } = useFormatters();
  const dispatch = useDispatch();
  const familyName = useFamilyName(reminder.profileId);
  const supply = useSupply({ reminder, doseLogs, now });
  const [isCounting, setIsCounting] = useState(false);
  const { label, form, startDate, endDate, active } = reminder;

  return (
    <>
      <Card isList>
        <ListRow
          leading={<MedicinePictogram form={form} size={64} />}
          title={label}
          subtitle={joinDetails(describeDose(reminder, t), familyName)}
        />
        <ListRow
          icon="clock-outline"
          title={describeTimes(reminder, t)}
          subtitle={describeDays(reminder, t)}
        />
        <ListRow
          icon="calendar-outline"
          title={endDate ? t('detail.until', { date: formatDate(endDate) }) : t('detail.ongoing')}
          subtitle={t('detail.from', { date: formatDate(startDate) })}
        />
        {supply && (
          <ListRow
            icon="pill"
            title={t('supply.left', { count: supply.tabletsLeft })}
            subtitle={
              supply.daysLeft > 0
                ? t('supply.runsOut', { count: supply.daysLeft })
                : t('supply.update')
            }
            onPress={() => setIsCounting(true)}
          />
        )}
        <SwitchRow
          icon={active ? 'bell-outline' : 'bell-off-outline'}
          title={t('detail.remindMe')}
          subtitle={t(active ? 'detail.activeHint' : 'detail.pausedHint')}
          value={active}
          onChange={value => dispatch(changeReminderActive(reminder, value))}
        />
      </Card>
      {isCounting && <TabletCountSheet reminder={reminder} onClose={() => setIsCounting(false)} />}
    </>
  );
};
