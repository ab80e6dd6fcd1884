import { buildSelfProfileId } from '@kushal/domain/account/profiles.js';
import { getKolkataDate } from '@kushal/domain/common/time.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { addRecord } from '../../actions/records.js';
import { useNow } from '../../hooks/useNow.js';
import { usePageUpload } from '../../hooks/usePageUpload.js';
import { RECORD_ROUTES } from '../../routes/records.js';
import { selectUserId } from '../../selectors/session.js';
import { FormPage } from '../../widgets/form/FormPage.js';
import { PagesField } from '../../widgets/form/PagesField.js';
import { RecordDetailsFields } from './RecordDetailsFields.js';
import { useRecordForm } from './useRecordForm.js';

/** The props are the params of RECORD_FORM. */
export const AddRecordForm = ({ profileId, type, initialSource, returnTo }) => {
  const { t } = useTranslation('records');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const userId = useSelector(selectUserId);
  const upload = usePageUpload();
  const { form, toDetails } = useRecordForm({
    profileId: profileId ?? buildSelfProfileId(userId),
    type: type ?? 'prescription',
    // A patient on the way to an order should not have to type.
    title: returnTo && type ? t(`types.${type}`) : '',
    date: getKolkataDate(useNow()),
    conditionCode: null,
  });

  const saveRecord = async data => {
    const recordId = upload.uploadId;
    const fileIds = await upload.uploadPages();
    await upload.attachFiles(() =>
      dispatch(addRecord({ ...toDetails(data), id: recordId, fileIds }))
    );
    if (!navigation.isFocused()) return;
    if (returnTo) navigation.popTo(returnTo, { savedRecordId: recordId }, { merge: true });
    else navigation.replace(RECORD_ROUTES.RECORD, { recordId });
  };

  const hasPages = upload.pages.length > 0;
  const pagesError =
    form.formState.submitCount > 0 && !hasPages ? { reason: 'pages_required' } : undefined;

  return (
    <FormPage
      title={t('form.addTitle')}
      form={form}
      onSubmit={saveRecord}
      submitLabel={t('form.save')}
      hasUnsavedInput={hasPages}
    >
      <PagesField upload={upload} initialSource={initialSource} error={pagesError} />
      <RecordDetailsFields control={form.control} />
    </FormPage>
  );
};
