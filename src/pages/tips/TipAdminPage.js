import { DEFAULT_LANGUAGE } from '@kushal/domain/common/languages.js';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { tipsApi } from '../../database/tips/tipsApi.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { TIP_ROUTES } from '../../routes/tips.js';
import { createId } from '../../utilities/createId.js';
import { Button } from '../../widgets/Button.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { Page } from '../../widgets/Page.js';
import { PagedList } from '../../widgets/PagedList.js';
import { TipCard } from './TipCard.js';

export const TipAdminPage = ({ navigation }) => {
  const { t } = useTranslation('tips');
  const query = usePagedQuery(tipsApi.endpoints.listEditableTips);

  const openEditor = useCallback(
    ({ articleId, language }) => navigation.navigate(TIP_ROUTES.TIP_FORM, { articleId, language }),
    [navigation]
  );
  const renderItem = useCallback(
    ({ item }) => <TipCard tip={item} showsStatus onSelect={openEditor} />,
    [openEditor]
  );

  return (
    <Page
      title={t('title')}
      isScrollable={false}
      footer={
        <Button
          icon="plus"
          label={t('editor.add')}
          onPress={() => openEditor({ articleId: createId(), language: DEFAULT_LANGUAGE })}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            pictogram="mortar"
            title={t('emptyTitle')}
            message={t('editor.emptyMessage')}
          />
        }
      />
    </Page>
  );
};
