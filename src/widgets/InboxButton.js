import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useWatchUnreadNotificationsQuery } from '../database/account/notificationsApi.js';
import { ACCOUNT_ROUTES } from '../routes/account.js';
import { selectHasPainted } from '../selectors/runtime.js';
import { selectUserId } from '../selectors/session.js';
import { IconButton } from './IconButton.js';

/** The bell in a header, with the count of unread notifications. */
export const InboxButton = ({ color }) => {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const userId = useSelector(selectUserId);
  const hasPainted = useSelector(selectHasPainted);
  const skip = !userId || !hasPainted;
  const unreadCount = useWatchUnreadNotificationsQuery(undefined, { skip }).currentData?.length;
  const label = unreadCount ? t('inbox.unreadLabel', { count: unreadCount }) : t('inbox.title');

  return (
    <IconButton
      icon="bell-outline"
      color={color}
      count={unreadCount}
      label={label}
      onPress={() => navigation.navigate(ACCOUNT_ROUTES.INBOX)}
    />
  );
};
