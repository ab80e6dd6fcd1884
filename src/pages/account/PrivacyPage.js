import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useExportMyDataMutation } from '../../database/account/userDataApi.js';
import { useServices } from '../../hooks/useServices.js';
import { useToast } from '../../hooks/useToast.js';
import { ACCOUNT_ROUTES } from '../../routes/account.js';
import { selectUserId } from '../../selectors/session.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { Page } from '../../widgets/Page.js';
import { PrivacyNotice } from './PrivacyNotice.js';

export const PrivacyPage = ({ navigation }) => {
  const { t } = useTranslation('account');
  const { fileExporter } = useServices();
  const showToast = useToast();
  const isSignedIn = useSelector(selectUserId) !== null;
  const [exportMyData] = useExportMyDataMutation();

  const saveExport = async () => {
    const bytes = new TextEncoder().encode(JSON.stringify(await exportMyData().unwrap(), null, 2));
    const isSaved = await fileExporter.saveFile({
      name: 'kushal-data.json',
      mime: 'application/json',
      bytes,
    });
    if (isSaved) showToast({ message: t('export.saved') });
  };

  return (
    <Page title={t('links.Privacy')}>
      <PrivacyNotice />
      {isSignedIn && (
        <>
          <Button
            variant="outlined"
            icon="download-outline"
            label={t('export.action')}
            onPress={saveExport}
          />
          <AppText variant="caption" color="secondaryText">
            {t('export.hint')}
          </AppText>
          <Button
            variant="text"
            tone="error"
            label={t('deletion.title')}
            onPress={() => navigation.navigate(ACCOUNT_ROUTES.DELETE_ACCOUNT)}
          />
        </>
      )}
    </Page>
  );
};
