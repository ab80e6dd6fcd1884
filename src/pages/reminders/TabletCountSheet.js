import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { saveTabletCount } from '../../actions/reminders.js';
import { validateTabletCountForm } from '../../generated/remindersValidators.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { BottomSheet } from '../../widgets/BottomSheet.js';
import { Button } from '../../widgets/Button.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';
import { parseTabletCount } from './parseTabletCount.js';

export const TabletCountSheet = ({ reminder, onClose }) => {
  const { t } = useTranslation('reminders');
  const dispatch = useDispatch();
  const form = useSchemaForm({
    validate: validateTabletCountForm,
    defaultValues: { tabletCount: '' },
    toData: ({ tabletCount }) => ({ tabletCount: parseTabletCount(tabletCount) }),
  });

  const submitCount = form.handleSubmit(async ({ tabletCount }) => {
    await dispatch(saveTabletCount(reminder, tabletCount));
    onClose();
  });

  return (
    <BottomSheet
      isVisible
      title={reminder.label}
      onClose={onClose}
      footer={<Button label={t('actions.save')} onPress={submitCount} />}
    >
      <FormTextField
        control={form.control}
        name="tabletCount"
        label={t('form.tabletCount')}
        inputMode="decimal"
        maxLength={6}
        autoFocus
      />
    </BottomSheet>
  );
};
