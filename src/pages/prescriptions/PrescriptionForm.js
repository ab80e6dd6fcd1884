import { getKolkataDate } from '@kushal/domain/common/time.js';
import { MAX_ADVICE_LENGTH } from '@kushal/domain/prescriptions/schemas.js';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useWritePrescriptionMutation } from '../../database/prescriptions/prescriptionsApi.js';
import { validatePrescriptionForm } from '../../generated/prescriptionsValidators.js';
import { useNow } from '../../hooks/useNow.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useToast } from '../../hooks/useToast.js';
import { RECORD_ROUTES } from '../../routes/records.js';
import { createId } from '../../utilities/createId.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { FormField } from '../../widgets/form/FormField.js';
import { FormPage } from '../../widgets/form/FormPage.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';
import { PrescriptionHeader } from '../../widgets/PrescriptionHeader.js';
import { ItemsField } from './ItemsField.js';

export const PrescriptionForm = ({ appointment, doctor }) => {
  const { t } = useTranslation('prescriptions');
  const navigation = useNavigation();
  const showToast = useToast();
  const today = getKolkataDate(useNow());
  const [writePrescription] = useWritePrescriptionMutation();
  const attemptRef = useRef(null);
  const form = useSchemaForm({
    validate: validatePrescriptionForm,
    defaultValues: { items: [], advice: '' },
    toData: values => ({ ...values, advice: values.advice.trim() }),
  });

  const sendPrescription = async data => {
    // The server ignores a repeated id, so changed content needs a new one.
    const content = JSON.stringify(data);
    if (attemptRef.current?.content !== content)
      attemptRef.current = { content, recordId: createId() };
    const { recordId } = attemptRef.current;

    await writePrescription({ ...data, recordId, appointmentId: appointment.id }).unwrap();
    showToast({ message: t('form.sent', { name: appointment.patient.name }) });
    if (navigation.isFocused()) navigation.replace(RECORD_ROUTES.SHARED_RECORD, { recordId });
  };

  return (
    <FormPage
      title={t('form.title')}
      form={form}
      onSubmit={sendPrescription}
      submitLabel={t('form.send')}
      footer={
        <AppText variant="caption" color="secondaryText" align="center">
          {t('form.finalNotice')}
        </AppText>
      }
    >
      <Card>
        <PrescriptionHeader doctor={doctor} patient={appointment.patient} date={today} />
      </Card>
      <FormField component={ItemsField} control={form.control} name="items" />
      <FormTextField
        control={form.control}
        name="advice"
        label={t('advice')}
        placeholder={t('form.adviceExample')}
        maxLength={MAX_ADVICE_LENGTH}
        isOptional
        multiline
      />
    </FormPage>
  );
};
