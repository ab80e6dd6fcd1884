import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../selectors/runtime.js';
import { EmptyState } from '../EmptyState.js';

/** Unmounts shared records while the device is offline, because it cannot learn of a revocation. */
export const OnlineOnly = ({ children }) => {
  const { t } = useTranslation('records');
  if (useSelector(selectIsOnline)) return children;
  return (
    <EmptyState
      pictogram="offline"
      title={t('errorState.offlineTitle')}
      message={t('doctor.offline')}
    />
  );
};
