import { useTranslation } from 'react-i18next';

import { Tag } from '../../widgets/Tag.js';

const TONE_BY_VERIFICATION = { pending: 'warning', verified: 'success', rejected: 'error' };

export const VerificationTag = ({ verification }) => {
  const { t } = useTranslation('facilities');
  return (
    <Tag
      tone={TONE_BY_VERIFICATION[verification]}
      icon={verification === 'verified' ? 'check-decagram' : null}
      label={t(`verification.${verification}`)}
    />
  );
};
