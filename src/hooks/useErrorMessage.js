import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '../localization/i18n.js';
import { toAppError } from '../utilities/toAppError.js';

/** Returns `getErrorMessage(error)`, which translates any thrown or returned error. */
export const useErrorMessage = () => {
  const { t } = useTranslation();
  return useCallback(error => translateError(t, toAppError(error)), [t]);
};
