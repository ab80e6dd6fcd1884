import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters } from '../localization/createFormatters.js';

export const useFormatters = () => {
  const { t } = useTranslation();
  return useMemo(() => createFormatters(t), [t]);
};
