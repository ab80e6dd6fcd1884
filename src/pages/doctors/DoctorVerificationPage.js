import { copyClinic } from '@kushal/domain/appointments/buildAppointment.js';
import { formatPaise } from '@kushal/domain/common/money.js';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters.js';
import { AppText } from '../../widgets/AppText.js';
import { DetailSkeleton } from '../../widgets/DetailSkeleton.js';
import { ClinicCard } from '../../widgets/doctors/ClinicCard.js';
import { FileViewer } from '../../widgets/FileViewer.js';
import { Notice } from '../../widgets/Notice.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { APPLICATION_STATUS_STYLES } from './applicationStatuses.js';
import { CredentialsCard } from './CredentialsCard.js';
import { useApplication } from './useApplication.js';
import { VerificationActions } from './VerificationActions.js';

const ApplicationDetails = ({ application, doctor }) => {
  const { t } = useTranslation('doctors');
  const { formatDateTime } = useFormatters();
  const { status, reason, credentials, certificateFileIds, submittedAt } = application;
  const isListed = doctor.verification === 'verified';

  return (
    <>
      <Notice
        {...APPLICATION_STATUS_STYLES[status]}
        title={t(`verification.statuses.${status}`)}
        message={t('verification.submitted', { time: formatDateTime(submittedAt) })}
      >
        {reason && <AppText>{t('appointments:quotedReason', { reason })}</AppText>}
      </Notice>
      <CredentialsCard credentials={credentials} listedDoctor={isListed && doctor} />
      <SectionHeader title={t('fields.certificate')} subtitle={t('verification.checkHint')} />
      <FileViewer key={certificateFileIds.join()} fileIds={certificateFileIds} />
      <SectionHeader title={t('clinic.title')} subtitle={formatPaise(doctor.feePaise)} />
      <ClinicCard clinic={copyClinic(doctor)} />
    </>
  );
};

/** An operator's view of one doctor. Params: doctorId. */
export const DoctorVerificationPage = ({ route }) => {
  const { t } = useTranslation('doctors');
  const applicationQuery = useApplication(route.params.doctorId);
  const { currentData } = applicationQuery;
  // An applicant can delete their account while an operator has this page open.
  const data = currentData?.application === null ? null : currentData;

  return (
    <Page
      title={t('verification.title')}
      footer={data && data.doctor.verification !== 'rejected' && <VerificationActions {...data} />}
    >
      <QueryView query={{ ...applicationQuery, currentData: data }} skeleton={<DetailSkeleton />}>
        {() => <ApplicationDetails {...data} />}
      </QueryView>
    </Page>
  );
};
