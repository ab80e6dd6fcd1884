import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  abuseReportsApi,
  useRemoveReportedReviewMutation,
  useResolveAbuseReportMutation,
} from '../../database/chat/abuseReportsApi.js';
import { usePagedLiveQuery } from '../../hooks/usePagedLiveQuery.js';
import { ConfirmSheet } from '../../widgets/ConfirmSheet.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { Page } from '../../widgets/Page.js';
import { PagedList } from '../../widgets/PagedList.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { AbuseReportCard } from './AbuseReportCard.js';

/** The operator's queue of reported reviews and chats, oldest first. */
export const AbuseReportsPage = () => {
  const { t } = useTranslation('chat');
  const query = usePagedLiveQuery(abuseReportsApi.endpoints.watchOpenAbuseReports);
  const [resolveReport] = useResolveAbuseReportMutation();
  const [removeReview] = useRemoveReportedReviewMutation();
  const [choice, setChoice] = useState(null);
  const renderReport = useCallback(
    ({ item }) => <AbuseReportCard report={item} onChoose={setChoice} />,
    []
  );

  const requests = {
    dismiss: ({ id }) => resolveReport({ reportId: id, resolution: 'dismissed' }),
    chat: ({ id }) => resolveReport({ reportId: id, resolution: 'blocked' }),
    review: ({ targetId }) => removeReview({ reviewId: targetId }),
  };

  return (
    <Page title={t('reports.title')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={renderReport}
        skeleton={<Skeleton leading="none" hasFooter />}
        emptyState={
          <EmptyState
            pictogram="shield"
            title={t('reports.emptyTitle')}
            message={t('reports.emptyMessage')}
          />
        }
      />
      {choice && (
        <ConfirmSheet
          isVisible
          title={t(`reports.${choice.action}.title`)}
          message={t(`reports.${choice.action}.message`)}
          confirmLabel={t(`reports.${choice.action}.confirm`)}
          isDestructive={choice.action !== 'dismiss'}
          onConfirm={() => requests[choice.action](choice.report).unwrap()}
          onClose={() => setChoice(null)}
        />
      )}
    </Page>
  );
};
