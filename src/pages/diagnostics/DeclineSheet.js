import { MAX_CANCELLATION_REASON_LENGTH } from '@kushal/domain/diagnostics/limits.js';
import { useTranslation } from 'react-i18next';

import { useDeclineLabRequestMutation } from '../../database/diagnostics/labRequestsApi.js';
import { validateLabDeclineForm } from '../../generated/diagnosticsValidators.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { BottomSheet } from '../../widgets/BottomSheet.js';
import { Button } from '../../widgets/Button.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';

export const DeclineSheet = ({ request, onClose }) => {
  const { t } = useTranslation('diagnostics');
  const [declineLabRequest] = useDeclineLabRequestMutation();
  const { control, handleSubmit } = useSchemaForm({
    validate: validateLabDeclineForm,
    defaultValues: { reason: '' },
    toData: ({ reason }) => ({ reason: reason.trim() }),
  });

  const submitReason = async ({ reason }) => {
    await declineLabRequest({ requestId: request.id, reason }).unwrap();
    onClose();
  };

  return (
    <BottomSheet
      isVisible
      title={t('request.cancelTitle')}
      onClose={onClose}
      footer={
        <>
          <Button
            tone="error"
            label={t('request.cancelConfirm')}
            onPress={handleSubmit(submitReason)}
          />
          <Button variant="text" label={t('request.keep')} onPress={onClose} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="reason"
        label={t('queue.reason')}
        hint={t('queue.reasonHint')}
        multiline
        maxLength={MAX_CANCELLATION_REASON_LENGTH}
      />
    </BottomSheet>
  );
};
