import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { signOutUser } from '../../authentication/signOutUser.js';
import { useDeleteMyAccountMutation } from '../../database/account/userDataApi.js';
import { useToast } from '../../hooks/useToast.js';
import { waitForOutbox } from '../../sync/writes.js';
import { Card } from '../../widgets/Card.js';
import { DeleteButton } from '../../widgets/DeleteButton.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Notice } from '../../widgets/Notice.js';
import { Page } from '../../widgets/Page.js';

const ICONS_BY_EFFECT = {
  removed: 'trash-can-outline',
  cancelled: 'calendar-remove-outline',
  anonymized: 'incognito',
  retained: 'archive-outline',
};

export const DeleteAccountPage = () => {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const showToast = useToast();
  const [deleteMyAccount] = useDeleteMyAccountMutation();

  const deleteAccount = async () => {
    // A write that arrived during the deletion would outlive the account.
    await dispatch(waitForOutbox());
    await deleteMyAccount().unwrap();
    await dispatch(signOutUser());
    showToast({ message: t('deletion.done') });
  };

  return (
    <Page
      title={t('deletion.title')}
      footer={
        <DeleteButton
          variant="filled"
          label={t('deletion.title')}
          title={t('deletion.confirmTitle')}
          message={t('deletion.warning')}
          onDelete={deleteAccount}
        />
      }
    >
      <Notice tone="warning" message={t('deletion.warning')} />
      <Card isList>
        {Object.entries(ICONS_BY_EFFECT).map(([effect, icon]) => (
          <ListRow
            key={effect}
            icon={icon}
            title={t(`deletion.${effect}.title`)}
            subtitle={t(`deletion.${effect}.text`)}
          />
        ))}
      </Card>
    </Page>
  );
};
