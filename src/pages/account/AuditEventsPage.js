import { useTranslation } from 'react-i18next';

import { auditApi } from '../../database/account/auditApi.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { Page } from '../../widgets/Page.js';
import { PagedList } from '../../widgets/PagedList.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { AuditEventCard } from './audit/AuditEventCard.js';

const renderItem = ({ item }) => <AuditEventCard event={item} />;

export const AuditEventsPage = () => {
  const { t } = useTranslation('account');
  const query = usePagedQuery(auditApi.endpoints.listAuditEvents, undefined, {
    refetchOnMountOrArgChange: true,
  });

  return (
    <Page title={t('links.AuditEvents')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={renderItem}
        skeleton={<Skeleton leading="none" />}
        emptyState={
          <EmptyState
            pictogram="checklist"
            title={t('auditLog.emptyTitle')}
            message={t('auditLog.emptyMessage')}
          />
        }
      />
    </Page>
  );
};
