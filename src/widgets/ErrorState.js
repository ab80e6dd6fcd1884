import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useErrorMessage } from '../hooks/useErrorMessage.js';
import { reconnectionRequested } from '../reducers/runtime.js';
import { selectIsOnline } from '../selectors/runtime.js';
import { EmptyState } from './EmptyState.js';

/** Says why there is no content, and offers a retry. */
export const ErrorState = ({ error, onRetry }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useSelector(selectIsOnline);
  const dispatch = useDispatch();

  const retryRequest = () => {
    if (error?.reason === 'unreachable') dispatch(reconnectionRequested());
    return onRetry();
  };

  return (
    <EmptyState
      pictogram={isOnline ? 'warning' : 'offline'}
      title={t(isOnline ? 'errorState.title' : 'errorState.offlineTitle')}
      message={isOnline ? getErrorMessage(error) : t('errorState.offlineMessage')}
      actionLabel={t('actions.retry')}
      actionIcon="refresh"
      onAction={onRetry && retryRequest}
    />
  );
};
