import { getLocalDate } from '@kushal/domain/reminders/localTime.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { REMINDER_ROUTES } from '../../routes/reminders.js';
import { Button } from '../../widgets/Button.js';
import { Notice } from '../../widgets/Notice.js';
import { Row } from '../../widgets/Row.js';
import { TabletCountSheet } from './TabletCountSheet.js';
import { useSupply } from './useSupply.js';

/** Offers a refill when `reminder` has at most five days of tablets, and otherwise renders nothing. */
export const RefillNotice = ({ reminder, doseLogs, now }) => {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const supply = useSupply({ reminder, doseLogs, now });
  const [isCounting, setIsCounting] = useState(false);
  const hasEnded = reminder.endDate !== null && reminder.endDate < getLocalDate(now);
  if (!supply?.isLow || hasEnded) return null;

  const { label, id: reminderId } = reminder;
  const title =
    supply.daysLeft > 0
      ? t('refill.daysLeft', { count: supply.daysLeft, label })
      : t('refill.runOut', { label });

  return (
    <Notice tone="warning" icon="pill" title={title}>
      <Row>
        <Button
          fill
          isCompact
          variant="outlined"
          label={t('supply.update')}
          onPress={() => setIsCounting(true)}
        />
        <Button
          fill
          isCompact
          label={t('refill.order')}
          onPress={() => navigation.navigate(REMINDER_ROUTES.REFILL, { reminderId })}
        />
      </Row>
      {isCounting && <TabletCountSheet reminder={reminder} onClose={() => setIsCounting(false)} />}
    </Notice>
  );
};
