import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetFacilityVerificationMutation } from '../../database/facilities/facilitiesApi.js';
import { Button } from '../../widgets/Button.js';
import { ConfirmSheet } from '../../widgets/ConfirmSheet.js';
import { Row } from '../../widgets/Row.js';

/** Verifies, rejects or withdraws `facility`. Each decision asks first. */
export const VerificationButtons = ({ facility: { id, name, verification }, isCompact }) => {
  const { t } = useTranslation('facilities');
  const [setVerification] = useSetFacilityVerificationMutation();
  const [decision, setDecision] = useState(null);
  const refusal = verification === 'verified' ? 'withdraw' : 'reject';

  const applyDecision = () =>
    setVerification({
      facilityId: id,
      verification: decision === 'verify' ? 'verified' : 'rejected',
    }).unwrap();

  return (
    <Row wrap align="stretch">
      {verification !== 'rejected' && (
        <Button
          fill
          isCompact={isCompact}
          variant="outlined"
          tone="error"
          label={t(`review.${refusal}.action`)}
          onPress={() => setDecision(refusal)}
        />
      )}
      {verification !== 'verified' && (
        <Button
          fill
          isCompact={isCompact}
          icon="check-decagram"
          label={t('review.verify.action')}
          onPress={() => setDecision('verify')}
        />
      )}
      {decision && (
        <ConfirmSheet
          isVisible
          title={name}
          message={t(`review.${decision}.message`)}
          confirmLabel={t(`review.${decision}.confirm`)}
          isDestructive={decision !== 'verify'}
          onConfirm={applyDecision}
          onClose={() => setDecision(null)}
        />
      )}
    </Row>
  );
};
