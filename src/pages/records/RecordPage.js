import { isRecordEditable } from '@kushal/domain/records/buildRecord.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { deleteRecord } from '../../actions/records.js';
import { useEditedRecord } from '../../hooks/useEditedRecord.js';
import { RECORD_ROUTES } from '../../routes/records.js';
import { selectProfilesById } from '../../selectors/account.js';
import { ConfirmSheet } from '../../widgets/ConfirmSheet.js';
import { DetailSkeleton } from '../../widgets/DetailSkeleton.js';
import { IconButton } from '../../widgets/IconButton.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { RecordContent } from '../../widgets/records/RecordContent.js';
import { PrescriptionActions } from '../prescriptions/PrescriptionActions.js';
import { ShareToggles } from './ShareToggles.js';
import { useOwnRecord } from './useOwnRecord.js';

const OwnRecord = ({ record: storedRecord }) => {
  const record = useEditedRecord(storedRecord);
  const profile = useSelector(selectProfilesById)[record.profileId];

  return (
    <>
      <RecordContent record={record} patientName={profile?.name} canSaveCopy />
      <ShareToggles record={record} />
    </>
  );
};

export const RecordPage = ({ navigation, route }) => {
  const { t } = useTranslation('records');
  const dispatch = useDispatch();
  const { recordId } = route.params;
  const query = useOwnRecord(recordId);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const record = query.currentData;

  const deleteAndClose = async () => {
    await dispatch(deleteRecord(recordId));
    if (navigation.isFocused()) navigation.goBack();
  };

  const actions = record && (
    <>
      {isRecordEditable(record) && (
        <IconButton
          icon="pencil-outline"
          label={t('form.editTitle')}
          onPress={() => navigation.navigate(RECORD_ROUTES.RECORD_FORM, { recordId })}
        />
      )}
      <IconButton
        icon="trash-can-outline"
        label={t('detail.delete')}
        onPress={() => setIsConfirmingDelete(true)}
      />
    </>
  );

  return (
    <Page
      title={t(record?.prescription ? 'types.prescription' : 'detail.title')}
      actions={actions}
      footer={record?.prescription && <PrescriptionActions record={record} />}
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {data => <OwnRecord record={data} />}
      </QueryView>
      <ConfirmSheet
        isVisible={isConfirmingDelete}
        title={t('detail.deleteTitle')}
        message={t('detail.deleteMessage')}
        confirmLabel={t('actions.delete')}
        onConfirm={deleteAndClose}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </Page>
  );
};
