import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useErrorMessage } from '../hooks/useErrorMessage.js';
import { selectIsOnline } from '../selectors/runtime.js';
import { EmptyState } from './EmptyState.js';

/** Says why there is no content, and offers a retry. */
export const ErrorState = ({ error, onRetry }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useSelector(selectIsOnline);

  return (
    <EmptyState
      pictogram={isOnline ? 'warning' : 'offline'}
      title={t(isOnline ? 'errorState.title' : 'errorState.offlineTitle')}
      message={isOnline ? getErrorMessage(error) : t('errorState.offlineMessage')}
      actionLabel={t('actions.retry')}
      actionIcon="refresh"
      onAction={onRetry}
    />
  );
};
