import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { REMINDER_ROUTES } from '../../routes/reminders.js';
import { Button } from '../../widgets/Button.js';
import { OrderMedicinesSheet } from './OrderMedicinesSheet.js';

/** The footer of a prescription that a doctor wrote in the app. */
export const PrescriptionActions = ({ record }) => {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const [isOrderOpen, setIsOrderOpen] = useState(false);

  return (
    <>
      <Button
        variant="outlined"
        icon="alarm"
        label={t('setReminders')}
        onPress={() =>
          navigation.navigate(REMINDER_ROUTES.PRESCRIPTION_REMINDERS, { recordId: record.id })
        }
      />
      <Button icon="cart-outline" label={t('order.open')} onPress={() => setIsOrderOpen(true)} />
      {isOrderOpen && <OrderMedicinesSheet record={record} onClose={() => setIsOrderOpen(false)} />}
    </>
  );
};
