import { buildSelfProfileId } from '@kushal/domain/account/profiles.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { editRecord } from '../../actions/records.js';
import { useEditedRecord } from '../../hooks/useEditedRecord.js';
import { selectProfilesById } from '../../selectors/account.js';
import { FormPage } from '../../widgets/form/FormPage.js';
import { RecordDetailsFields } from './RecordDetailsFields.js';
import { useRecordForm } from './useRecordForm.js';
import { useRecordShares } from './useRecordShares.js';

export const EditRecordForm = ({ record }) => {
  const { t } = useTranslation('records');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const details = useEditedRecord(record);
  // A record outlives a deleted profile, and an edit gives it to the user.
  const profileId =
    useSelector(selectProfilesById)[details.profileId]?.id ?? buildSelfProfileId(record.userId);
  const { form, toDetails } = useRecordForm({ ...details, profileId });
  // A share names the patient to the doctor, so a shared record stays with its profile.
  const isUnshared = useRecordShares(record.id).currentData?.length === 0;

  const saveRecord = async data => {
    await dispatch(editRecord(record.id, toDetails(data)));
    navigation.goBack();
  };

  return (
    <FormPage title={t('form.editTitle')} form={form} onSubmit={saveRecord}>
      <RecordDetailsFields control={form.control} canChangeProfile={isUnshared} />
    </FormPage>
  );
};
