import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportFileStep } from './ImportFileStep.js';
import { ImportPreviewStep } from './ImportPreviewStep.js';
import { ImportProgressStep } from './ImportProgressStep.js';
import { useApplyPriceListMutation } from '../../database/inventory/inventoryApi.js';
import { StepIndicator } from '../../widgets/StepIndicator.js';

const STEPS = ['file', 'preview', 'apply'];

/** Imports a price list in three steps. The server parses the file and keeps the import's state. */
export const PriceListImportPage = () => {
  const { t } = useTranslation('inventory');
  const [applyPriceList] = useApplyPriceListMutation();
  const [options, setOptions] = useState();
  const [preview, setPreview] = useState(null);
  const [progress, setProgress] = useState(null);

  const applyImport = async () => {
    setProgress(current => ({ appliedCount: (current ?? preview).appliedCount }));
    let result;
    do {
      result = await applyPriceList({ importId: preview.importId });
      const update = result.data ?? { error: result.error };
      setProgress(current => ({ ...current, ...update }));
    } while (result.data?.isComplete === false);
  };

  const restartImport = () => {
    setProgress(null);
    setPreview(null);
  };

  const showPreview = (nextPreview, nextOptions) => {
    setOptions(nextOptions);
    setPreview(nextPreview);
  };

  const getPageProps = step => ({
    title: t('import.title'),
    toolbar: (
      <StepIndicator
        labels={STEPS.map(name => t(`import.steps.${name}`))}
        currentIndex={STEPS.indexOf(step)}
      />
    ),
  });

  if (!preview) {
    return <ImportFileStep options={options} onPreview={showPreview} {...getPageProps('file')} />;
  }
  const stepProps = { preview, onApply: applyImport, onRestart: restartImport };
  return progress ? (
    <ImportProgressStep progress={progress} {...stepProps} {...getPageProps('apply')} />
  ) : (
    <ImportPreviewStep {...stepProps} {...getPageProps('preview')} />
  );
};
