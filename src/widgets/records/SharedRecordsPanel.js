import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { shareRecord } from '../../actions/records.js';
import { useGetDoctorQuery } from '../../database/doctors/doctorsApi.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useShareGroups } from '../../hooks/useShareGroups.js';
import { useToast } from '../../hooks/useToast.js';
import { selectUserId } from '../../selectors/session.js';
import { Button } from '../Button.js';
import { Column } from '../Column.js';
import { Notice } from '../Notice.js';
import { QueryView } from '../QueryView.js';
import { Row } from '../Row.js';
import { OnlineOnly } from './OnlineOnly.js';
import { RecordPickerSheet } from './RecordPickerSheet.js';
import { SharedRecord } from './SharedRecord.js';
import { ShareGroupCard } from './ShareGroupCard.js';

const ShareButton = ({ doctorId }) => {
  const { t } = useTranslation('records');
  const dispatch = useDispatch();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { data: doctor } = useGetDoctorQuery(doctorId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const shareSelection = record => {
    setIsPickerOpen(false);
    dispatch(shareRecord({ record, doctor })).catch(error =>
      showToast({ message: getErrorMessage(error) })
    );
  };

  return (
    <>
      <Button
        icon="share-variant-outline"
        label={t('panel.share')}
        isDisabled={!doctor}
        onPress={() => setIsPickerOpen(true)}
      />
      <RecordPickerSheet
        isVisible={isPickerOpen}
        onSelect={shareSelection}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
};

const ShareList = ({ patientUserId, doctorId, onSelect }) => {
  const { t } = useTranslation('records');
  const isOwner = useSelector(selectUserId) === patientUserId;
  const query = useShareGroups({ patientUserId, doctorId }, isOwner ? 'doctorId' : 'profileId');

  return (
    <>
      <QueryView query={query}>
        {groups =>
          groups.map(({ id, shares }) => (
            <ShareGroupCard key={id} shares={shares} isOwner={isOwner} onPress={onSelect} />
          ))
        }
      </QueryView>
      {query.currentData?.length === 0 && (
        <Notice
          title={t('doctor.emptyTitle')}
          message={t(isOwner ? 'panel.emptyMessage' : 'doctor.emptyMessage')}
        />
      )}
      {query.hasNextPage && (
        <Button variant="text" label={t('panel.showMore')} onPress={query.fetchNextPage} />
      )}
      {isOwner && <ShareButton doctorId={doctorId} />}
    </>
  );
};

/**
 * The records that a patient shares with a doctor, for either side of a video visit. A record opens
 * inside the panel, so that the call stays on screen. The parent scrolls.
 */
export const SharedRecordsPanel = ({ patientUserId, doctorId }) => {
  const { t } = useTranslation('records');
  const [openShare, setOpenShare] = useState(null);

  return (
    <Column gap="md">
      <OnlineOnly>
        {openShare ? (
          <>
            <Row>
              <Button
                variant="text"
                icon="arrow-left"
                label={t('panel.back')}
                onPress={() => setOpenShare(null)}
              />
            </Row>
            <SharedRecord recordId={openShare.recordId} doctorId={doctorId} />
          </>
        ) : (
          <ShareList patientUserId={patientUserId} doctorId={doctorId} onSelect={setOpenShare} />
        )}
      </OnlineOnly>
    </Column>
  );
};
