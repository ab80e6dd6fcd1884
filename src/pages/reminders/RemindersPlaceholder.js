import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useReplicaQuery } from '../../hooks/useReplicaQuery.js';
import { selectHasLoadedReminders } from '../../selectors/reminders.js';
import { selectIsOnline } from '../../selectors/runtime.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { ErrorState } from '../../widgets/ErrorState.js';
import { Skeleton } from '../../widgets/Skeleton.js';

/** The empty state of `props`, but only once this phone has received the account's reminders. */
export const RemindersPlaceholder = ({ title, message, ...actionProps }) => {
  const { t } = useTranslation('reminders');
  const hasLoaded = useSelector(selectHasLoadedReminders);
  const isOnline = useSelector(selectIsOnline);
  const queries = [useReplicaQuery('profiles', []), useReplicaQuery('reminders', [])];
  const failedQuery = queries.find(({ error }) => error);

  if (hasLoaded)
    return <EmptyState pictogram="alarm" title={title} message={message} {...actionProps} />;
  if (!failedQuery) return <Skeleton />;
  if (isOnline) {
    const refetchAll = () => queries.forEach(({ refetch }) => refetch?.());
    return <ErrorState error={failedQuery.error} onRetry={refetchAll} />;
  }
  return (
    <EmptyState
      pictogram="offline"
      title={t('errorState.offlineTitle')}
      message={t('errorState.offlineMessage')}
      {...actionProps}
    />
  );
};
