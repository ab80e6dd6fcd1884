import { canAttachReport, canCompleteRequest } from '@kushal/domain/diagnostics/labRequestRules.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCompleteLabRequestMutation,
  useDeclineLabRequestMutation,
} from '../../database/diagnostics/labRequestsApi.js';
import { useNow } from '../../hooks/useNow.js';
import { DIAGNOSTIC_ROUTES } from '../../routes/diagnostics.js';
import { Button } from '../../widgets/Button.js';
import { ConfirmSheet } from '../../widgets/ConfirmSheet.js';
import { ReasonSheet } from '../../widgets/ReasonSheet.js';
import { Row } from '../../widgets/Row.js';
import { ScheduleSheet } from './ScheduleSheet.js';

/** The actions that are due on a request that is open or awaits its report. */
export const OperatorRequestActions = ({ request }) => {
  const { t } = useTranslation('diagnostics');
  const navigation = useNavigation();
  const [completeLabRequest] = useCompleteLabRequestMutation();
  const [declineLabRequest] = useDeclineLabRequestMutation();
  const [openSheet, setOpenSheet] = useState(null);
  const canComplete = canCompleteRequest(request, useNow());
  const { id: requestId, patient, test, status } = request;
  const closeSheet = () => setOpenSheet(null);

  if (canAttachReport(request)) {
    const params = { requestId, patientName: patient.name, test };
    return (
      <Button
        icon="paperclip"
        label={t('report.title')}
        onPress={() => navigation.navigate(DIAGNOSTIC_ROUTES.LAB_REPORT, params)}
      />
    );
  }

  return (
    <>
      {canComplete && (
        <Button icon="check" label={t('queue.complete')} onPress={() => setOpenSheet('complete')} />
      )}
      <Row wrap align="stretch">
        <Button
          fill
          variant="outlined"
          tone="error"
          label={t('request.cancel')}
          onPress={() => setOpenSheet('decline')}
        />
        <Button
          fill
          variant={status === 'requested' ? 'filled' : 'outlined'}
          label={t(status === 'requested' ? 'queue.schedule' : 'queue.reschedule')}
          onPress={() => setOpenSheet('schedule')}
        />
      </Row>
      {openSheet === 'schedule' && <ScheduleSheet request={request} onClose={closeSheet} />}
      {openSheet === 'decline' && (
        <ReasonSheet
          title={t('request.cancelTitle')}
          message={t('queue.reasonHint')}
          confirmLabel={t('request.cancelConfirm')}
          onConfirm={reason => declineLabRequest({ requestId, reason }).unwrap()}
          onClose={closeSheet}
        />
      )}
      <ConfirmSheet
        isVisible={openSheet === 'complete'}
        isDestructive={false}
        title={t('queue.completeTitle')}
        confirmLabel={t('queue.completeConfirm')}
        onConfirm={() => completeLabRequest({ requestId }).unwrap()}
        onClose={closeSheet}
      />
    </>
  );
};
