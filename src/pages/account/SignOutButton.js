import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { signOutUser } from '../../authentication/signOutUser.js';
import { selectOutboxEntries } from '../../selectors/outbox.js';
import { Button } from '../../widgets/Button.js';
import { ConfirmSheet } from '../../widgets/ConfirmSheet.js';
import { Notice } from '../../widgets/Notice.js';

export const SignOutButton = () => {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const unsentCount = useSelector(state => selectOutboxEntries(state).length);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="outlined"
        icon="logout"
        label={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        onConfirm={() => dispatch(signOutUser())}
        onClose={() => setIsConfirming(false)}
      >
        {unsentCount > 0 && (
          <Notice tone="warning" message={t('signOut.unsent', { count: unsentCount })} />
        )}
      </ConfirmSheet>
    </>
  );
};
