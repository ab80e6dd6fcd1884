import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ACCOUNT_ROUTES } from '../../routes/account.js';
import { DOCTOR_ROUTES } from '../../routes/doctors.js';
import { selectUserId } from '../../selectors/session.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { DetailSkeleton } from '../../widgets/DetailSkeleton.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { Notice } from '../../widgets/Notice.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { APPLICATION_STATUS_STYLES } from './applicationStatuses.js';
import { CredentialsCard } from './CredentialsCard.js';
import { useApplication } from './useApplication.js';

const ApplicationStatus = ({ application, doctor }) => {
  const { t } = useTranslation('doctors');
  const { status, reason, credentials } = application;
  const isListed = doctor.verification === 'verified';

  return (
    <>
      <Notice
        {...APPLICATION_STATUS_STYLES[status]}
        title={t(`application.${status}.title`)}
        message={t(`application.${status}.message`)}
      >
        {reason && <AppText>{t('appointments:quotedReason', { reason })}</AppText>}
      </Notice>
      {isListed && status !== 'verified' && <Notice message={t('application.stillListed')} />}
      <CredentialsCard credentials={status === 'verified' ? doctor : credentials} />
    </>
  );
};

/** Invites a user to apply as a doctor, or shows where their application stands. */
export const DoctorApplicationPage = ({ navigation }) => {
  const { t } = useTranslation('doctors');
  const applicationQuery = useApplication(useSelector(selectUserId));
  const status = applicationQuery.currentData?.application?.status;
  const openForm = () => navigation.navigate(DOCTOR_ROUTES.DOCTOR_APPLICATION_FORM);

  const footer = status && (
    <Button
      variant={status === 'rejected' ? 'filled' : 'outlined'}
      label={t(`application.${status}.action`)}
      onPress={status === 'suspended' ? () => navigation.navigate(ACCOUNT_ROUTES.HELP) : openForm}
    />
  );

  return (
    <Page title={t('application.title')} footer={footer}>
      <QueryView query={applicationQuery} skeleton={<DetailSkeleton />}>
        {data =>
          data.application ? (
            <ApplicationStatus {...data} />
          ) : (
            <EmptyState
              pictogram="stethoscope"
              title={t('application.introTitle')}
              message={t('application.introMessage')}
              actionLabel={t('application.start')}
              onAction={openForm}
            />
          )
        }
      </QueryView>
    </Page>
  );
};
