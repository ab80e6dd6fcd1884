import { Trans, useTranslation } from 'react-i18next';

import { AppText } from '../AppText.js';

export const CorrectedTerm = ({ term }) => {
  const { t } = useTranslation('catalogue');

  return (
    <AppText color="secondaryText" aria-live="polite">
      <Trans
        t={t}
        i18nKey="search.corrected"
        values={{ term }}
        components={{ term: <AppText variant="strong" /> }}
      />
    </AppText>
  );
};
