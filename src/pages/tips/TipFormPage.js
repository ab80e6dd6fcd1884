import { useTranslation } from 'react-i18next';

import { useGetArticleVersionsQuery } from '../../database/tips/tipsApi.js';
import { FormSkeleton } from '../../widgets/form/FormSkeleton.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { TipForm } from './TipForm.js';

export const TipFormPage = ({ route: { params } }) => {
  const { t } = useTranslation('tips');
  const query = useGetArticleVersionsQuery(params.articleId);

  if (query.currentData) return <TipForm {...params} versions={query.currentData} />;
  return (
    <Page title={t('editor.title')}>
      <QueryView query={query} skeleton={<FormSkeleton />} />
    </Page>
  );
};
