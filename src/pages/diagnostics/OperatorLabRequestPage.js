import { canAttachReport, isOpenRequest } from '@kushal/domain/diagnostics/labRequestRules.js';
import { useTranslation } from 'react-i18next';

import { useWatchLabRequestQuery } from '../../database/diagnostics/labRequestsApi.js';
import { useLinks } from '../../hooks/useLinks.js';
import { useNow } from '../../hooks/useNow.js';
import { formatAgeAndSex } from '../../utilities/formatAgeAndSex.js';
import { formatPhoneNumber } from '../../utilities/formatPhoneNumber.js';
import { DetailSkeleton } from '../../widgets/DetailSkeleton.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { LabRequestDetails } from './LabRequestDetails.js';
import { OperatorRequestActions } from './OperatorRequestActions.js';

export const OperatorLabRequestPage = ({
  route: {
    params: { requestId },
  },
}) => {
  const { t } = useTranslation('diagnostics');
  const { dialNumber, openUrl } = useLinks();
  const now = useNow();
  const requestQuery = useWatchLabRequestQuery(requestId);
  const request = requestQuery.currentData;
  const hasActions = request && (isOpenRequest(request) || canAttachReport(request));

  const renderRequest = ({ patient, contact, lab }) => (
    <LabRequestDetails
      request={request}
      message={hasActions ? t(`queue.nextSteps.${request.status}`) : null}
    >
      {contact && (
        <ListRow
          icon={contact.phone ? 'phone-outline' : 'email-outline'}
          overline={t('queue.patientContact')}
          title={contact.phone ? formatPhoneNumber(contact.phone) : contact.email}
          subtitle={formatAgeAndSex(patient, now, t)}
          onPress={() =>
            contact.phone ? dialNumber(contact.phone) : openUrl(`mailto:${contact.email}`)
          }
        />
      )}
      <ListRow
        icon="phone-outline"
        overline={t('request.callLab')}
        title={formatPhoneNumber(lab.phone)}
        onPress={() => dialNumber(lab.phone)}
      />
    </LabRequestDetails>
  );

  return (
    <Page
      title={t('request.title')}
      footer={hasActions && <OperatorRequestActions request={request} />}
    >
      <QueryView query={requestQuery} skeleton={<DetailSkeleton />}>
        {renderRequest}
      </QueryView>
    </Page>
  );
};
