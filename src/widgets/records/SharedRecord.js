import { useTranslation } from 'react-i18next';

import { useGetSharedRecordQuery } from '../../database/records/recordsApi.js';
import { useWatchShareQuery } from '../../database/records/sharesApi.js';
import { useNow } from '../../hooks/useNow.js';
import { formatAgeAndSex } from '../../utilities/formatAgeAndSex.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { DetailSkeleton } from '../DetailSkeleton.js';
import { EmptyState } from '../EmptyState.js';
import { QueryView } from '../QueryView.js';
import { RecordContent } from './RecordContent.js';

const GrantedRecord = ({ share: { recordId, patient } }) => {
  const { t } = useTranslation('records');
  const query = useGetSharedRecordQuery(recordId);
  const patientName = joinDetails(patient.name, formatAgeAndSex(patient, useNow(), t));

  return (
    <QueryView query={query} skeleton={<DetailSkeleton />}>
      {record => <RecordContent record={record} patientName={patientName} />}
    </QueryView>
  );
};

/**
 * Shows a record, read-only, while its share with `doctorId` exists. A revocation does not end a
 * listener on the record, so this follows the share and unmounts the record with it.
 */
export const SharedRecord = ({ recordId, doctorId, onBack }) => {
  const { t } = useTranslation('records');
  const shareQuery = useWatchShareQuery({ recordId, doctorId });

  if (shareQuery.currentData === null) {
    return (
      <EmptyState
        pictogram="shield"
        title={t('doctor.revokedTitle')}
        message={t('doctor.revokedMessage')}
        actionLabel={t('doctor.goBack')}
        onAction={onBack}
      />
    );
  }
  return (
    <QueryView query={shareQuery} skeleton={<DetailSkeleton />}>
      {share => <GrantedRecord share={share} />}
    </QueryView>
  );
};
