import { isOpenRequest } from '@kushal/domain/diagnostics/labRequestRules.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCancelLabRequestMutation,
  useWatchLabRequestQuery,
} from '../../database/diagnostics/labRequestsApi.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useLinks } from '../../hooks/useLinks.js';
import { DIAGNOSTIC_ROUTES } from '../../routes/diagnostics.js';
import { RECORD_ROUTES } from '../../routes/records.js';
import { Button } from '../../widgets/Button.js';
import { ConfirmSheet } from '../../widgets/ConfirmSheet.js';
import { DetailSkeleton } from '../../widgets/DetailSkeleton.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { Row } from '../../widgets/Row.js';
import { LabRequestDetails } from './LabRequestDetails.js';
import { formatVisitTime, getRequestStage } from './requestLabels.js';

const PatientActions = ({ request }) => {
  const { t } = useTranslation('diagnostics');
  const navigation = useNavigation();
  const { dialNumber } = useLinks();
  const [cancelLabRequest] = useCancelLabRequestMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, lab, status, reportRecordId, testId } = request;

  return (
    <Row align="stretch">
      {isOpenRequest(request) && (
        <Button
          fill
          variant="outlined"
          tone="error"
          label={t('request.cancel')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <Button
        fill
        variant="outlined"
        icon="phone-outline"
        label={t('request.callLab')}
        onPress={() => dialNumber(lab.phone)}
      />
      {reportRecordId && (
        <Button
          fill
          label={t('request.openReport')}
          onPress={() => navigation.navigate(RECORD_ROUTES.RECORD, { recordId: reportRecordId })}
        />
      )}
      {status === 'cancelled' && (
        <Button
          fill
          label={t('request.requestAgain')}
          onPress={() => navigation.navigate(DIAGNOSTIC_ROUTES.LAB_VISIT, { testId })}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('request.cancelTitle')}
        message={t('request.cancelMessage')}
        confirmLabel={t('request.cancelConfirm')}
        cancelLabel={t('request.keep')}
        onConfirm={() => cancelLabRequest({ requestId: id }).unwrap()}
        onClose={() => setIsConfirming(false)}
      />
    </Row>
  );
};

export const LabRequestPage = ({
  route: {
    params: { requestId },
  },
}) => {
  const { t } = useTranslation('diagnostics');
  const formatters = useFormatters();
  const requestQuery = useWatchLabRequestQuery(requestId);
  const request = requestQuery.currentData;

  return (
    <Page title={t('request.title')} footer={request && <PatientActions request={request} />}>
      <QueryView query={requestQuery} skeleton={<DetailSkeleton />}>
        {() => (
          <LabRequestDetails
            request={request}
            message={t(`stageMessages.${getRequestStage(request)}`, {
              time: formatVisitTime(request, formatters),
            })}
          />
        )}
      </QueryView>
    </Page>
  );
};
