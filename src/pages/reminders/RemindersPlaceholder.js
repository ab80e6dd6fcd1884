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
  const { error, refetch } = useReplicaQuery('reminders', []);

  if (hasLoaded)
    return <EmptyState pictogram="alarm" title={title} message={message} {...actionProps} />;
  if (isOnline) return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />;
  return (
    <EmptyState
      pictogram="offline"
      title={t('errorState.offlineTitle')}
      message={t('errorState.offlineMessage')}
      {...actionProps}
    />
  );
};
