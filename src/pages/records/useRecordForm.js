import { getKolkataDate } from '@kushal/domain/common/time.js';
import { useTranslation } from 'react-i18next';

import { validateRecordForm } from '../../generated/recordsValidators.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

/** Returns the `form` of a record's details, and `toDetails(data)`, which gives the stored fields. */
export const useRecordForm = ({ profileId, type, title, date, conditionCode }) => {
  const { t } = useTranslation('records');
  const form = useSchemaForm({
    validate: validateRecordForm,
    defaultValues: { profileId, type, title, date, conditionCode },
    toData: values => ({ ...values, title: values.title.trim() }),
    checkData: data => ({
      date: data.date > getKolkataDate(Date.now()) && 'record_date_in_future',
    }),
  });

  const toDetails = data => ({
    ...data,
    conditionTitle: data.conditionCode && t(`conditions.${data.conditionCode}`),
  });

  return { form, toDetails };
};
