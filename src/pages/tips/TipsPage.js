import { LANGUAGES } from '@kushal/domain/common/languages.js';
import { TIP_TOPICS } from '@kushal/domain/tips/topics.js';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { tipsApi } from '../../database/tips/tipsApi.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { TIP_ROUTES } from '../../routes/tips.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { FilterChips } from '../../widgets/FilterChips.js';
import { Page } from '../../widgets/Page.js';
import { PagedList } from '../../widgets/PagedList.js';
import { SegmentedControl } from '../../widgets/SegmentedControl.js';
import { TipCard } from './TipCard.js';

export const TipsPage = ({ navigation }) => {
  const { t, i18n } = useTranslation('tips');
  const dispatch = useDispatch();
  const [topic, setTopic] = useState(null);
  const [chosenLanguage, setChosenLanguage] = useState(null);
  const language = chosenLanguage ?? i18n.language;
  const query = usePagedQuery(tipsApi.endpoints.listTips, { language, topic });

  const openTip = useCallback(
    tip => {
      // The list already holds the whole article, so it opens without a request.
      dispatch(
        tipsApi.util.upsertQueryEntries([{ endpointName: 'getTip', arg: tip.id, value: tip }])
      );
      navigation.navigate(TIP_ROUTES.TIP, { tipId: tip.id });
    },
    [dispatch, navigation]
  );
  const renderItem = useCallback(
    ({ item }) => <TipCard tip={item} onSelect={openTip} />,
    [openTip]
  );

  return (
    <Page
      title={t('title')}
      isScrollable={false}
      toolbar={
        <>
          <SegmentedControl
            options={LANGUAGES.map(value => ({ value, label: t(`languages.${value}`) }))}
            value={language}
            onChange={setChosenLanguage}
          />
          <FilterChips
            values={[null, ...TIP_TOPICS]}
            selectedValue={topic}
            getLabel={value => (value ? t(`topics.${value}`) : t('all'))}
            onSelect={setTopic}
          />
        </>
      }
    >
      <PagedList
        query={query}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            pictogram="mortar"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            actionLabel={t(topic ? 'actions.seeAll' : 'actions.back')}
            onAction={topic ? () => setTopic(null) : navigation.goBack}
          />
        }
      />
    </Page>
  );
};
