import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useApproveDoctorMutation,
  useReinstateDoctorMutation,
  useRejectDoctorMutation,
  useSuspendDoctorMutation,
} from '../../database/doctors/verificationApi.js';
import { Button } from '../../widgets/Button.js';
import { ConfirmSheet } from '../../widgets/ConfirmSheet.js';
import { ReasonSheet } from '../../widgets/ReasonSheet.js';
import { Row } from '../../widgets/Row.js';

/** The decisions that an operator can take on a doctor now. Each asks first. */
export const VerificationActions = ({ application, doctor }) => {
  const { t } = useTranslation('doctors');
  const [approveDoctor] = useApproveDoctorMutation();
  const [rejectDoctor] = useRejectDoctorMutation();
  const [suspendDoctor] = useSuspendDoctorMutation();
  const [reinstateDoctor] = useReinstateDoctorMutation();

  // `submittedAt` is taken when the sheet opens, so a decision never covers a newer submission.
  const [decision, setDecision] = useState(null);
  const startDecision = name => setDecision({ name, submittedAt: application.submittedAt });
  const closeSheet = () => setDecision(null);

  const doctorId = doctor.id;
  const { name, submittedAt } = decision ?? {};
  const listDoctor = () =>
    name === 'approve' ? approveDoctor({ doctorId, submittedAt }) : reinstateDoctor({ doctorId });
  const refuseDoctor = reason =>
    name === 'reject'
      ? rejectDoctor({ doctorId, submittedAt, reason })
      : suspendDoctor({ doctorId, reason });

  const renderButton = (decisionName, props) => (
    <Button
      label={t(`verification.${decisionName}.action`)}
      onPress={() => startDecision(decisionName)}
      {...props}
    />
  );

  return (
    <>
      {application.status === 'pending' && (
        <Row wrap align="stretch">
          {renderButton('reject', { fill: true, variant: 'outlined', tone: 'error' })}
          {renderButton('approve', { fill: true })}
        </Row>
      )}
      {doctor.verification === 'verified' &&
        renderButton('suspend', { variant: 'outlined', tone: 'error' })}
      {doctor.verification === 'suspended' && renderButton('reinstate')}
      <ConfirmSheet
        isVisible={['approve', 'reinstate'].includes(name)}
        isDestructive={false}
        title={t('verification.approve.title')}
        message={t('verification.approve.message')}
        confirmLabel={t('verification.approve.confirm')}
        onConfirm={() => listDoctor().unwrap()}
        onClose={closeSheet}
      />
      {['reject', 'suspend'].includes(name) && (
        <ReasonSheet
          title={t(`verification.${name}.action`)}
          message={t(`verification.${name}.message`)}
          confirmLabel={t(`verification.${name}.confirm`)}
          onConfirm={reason => refuseDoctor(reason).unwrap()}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
