import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../hooks/useErrorMessage.js';
import { Button } from './Button.js';
import { Notice } from './Notice.js';

/** The translated message of `error`, with a button for `onRetry`. Without an error it is empty. */
export const ErrorNotice = ({ error, onRetry }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return null;

  return (
    <Notice tone="error" message={getErrorMessage(error)}>
      {onRetry && (
        <Button variant="outlined" isCompact label={t('actions.retry')} onPress={onRetry} />
      )}
    </Notice>
  );
};
