import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ImportCounts } from './ImportCounts.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { ErrorNotice } from '../../widgets/ErrorNotice.js';
import { Page } from '../../widgets/Page.js';
import { ProgressBar } from '../../widgets/ProgressBar.js';

const PICTOGRAMS = { running: 'parcel', stopped: 'warning', complete: 'checklist' };

const getImportStatus = ({ isComplete, error }) => {
  if (isComplete) return 'complete';
  return error ? 'stopped' : 'running';
};

/** Follows an import. `progress` is `{ appliedCount, isComplete, error }`. */
export const ImportProgressStep = ({ preview, progress, onApply, onRestart, ...pageProps }) => {
  const { t } = useTranslation('inventory');
  const navigation = useNavigation();
  const { appliedCount, error } = progress;
  const status = getImportStatus(progress);
  const progressText = t('import.progress', { appliedCount, changeCount: preview.changeCount });

  const footers = {
    complete: <Button label={t('actions.done')} onPress={navigation.goBack} />,
    stopped: (
      <>
        <ErrorNotice error={error} />
        {error?.reason === 'import_outdated' ? (
          <Button label={t('import.chooseFile')} onPress={onRestart} />
        ) : (
          <Button label={t('actions.continue')} onPress={onApply} />
        )}
      </>
    ),
  };

  return (
    <Page footer={footers[status]} {...pageProps}>
      <Card>
        {status === 'complete' ? (
          <ImportCounts counts={preview.counts} />
        ) : (
          <>
            <AppText variant="strong" aria-live="polite">
              {progressText}
            </AppText>
            <ProgressBar fraction={appliedCount / preview.changeCount} label={progressText} />
          </>
        )}
      </Card>
      <EmptyState
        pictogram={PICTOGRAMS[status]}
        title={t(`import.${status}.title`)}
        message={t(`import.${status}.message`)}
      />
    </Page>
  );
};
