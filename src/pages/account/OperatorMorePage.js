import { useTranslation } from 'react-i18next';

import { abuseReportsApi } from '../../database/chat/abuseReportsApi.js';
import { labRequestsApi } from '../../database/diagnostics/labRequestsApi.js';
import { usePagedLiveQuery } from '../../hooks/usePagedLiveQuery.js';
import { ACCOUNT_ROUTES } from '../../routes/account.js';
import { CHAT_ROUTES } from '../../routes/chat.js';
import { DIAGNOSTIC_ROUTES } from '../../routes/diagnostics.js';
import { FACILITY_ROUTES } from '../../routes/facilities.js';
import { INVENTORY_ROUTES } from '../../routes/inventory.js';
import { TIP_ROUTES } from '../../routes/tips.js';
import { Page } from '../../widgets/Page.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { LanguageRow } from './LanguageRow.js';
import { LinkList } from './LinkList.js';
import { RoleSwitchButton } from './RoleSwitchButton.js';
import { SignOutButton } from './SignOutButton.js';

const SETUP_LINKS = [
  { routeName: ACCOUNT_ROUTES.SERVICE_AREAS, icon: 'map-marker-radius-outline' },
  { routeName: INVENTORY_ROUTES.PRICE_LIST_IMPORT, icon: 'file-table-outline' },
  { routeName: INVENTORY_ROUTES.SUPPLIERS, icon: 'truck-outline' },
  { routeName: FACILITY_ROUTES.FACILITY_ADMIN, icon: 'office-building-outline' },
  { routeName: DIAGNOSTIC_ROUTES.LAB_TEST_ADMIN, icon: 'test-tube' },
  { routeName: TIP_ROUTES.TIP_ADMIN, icon: 'lightbulb-outline' },
];

const RECORD_LINKS = [{ routeName: ACCOUNT_ROUTES.AUDIT_EVENTS, icon: 'history' }];

/** Each count comes from the first page of its queue, whose listener the queue's page shares. */
const QueueLinks = () => {
  const { currentData: labRequests } = usePagedLiveQuery(
    labRequestsApi.endpoints.watchLabRequestQueue,
    { status: 'requested', sortOrder: 'earliestVisit' }
  );
  const { currentData: reports } = usePagedLiveQuery(
    abuseReportsApi.endpoints.watchOpenAbuseReports
  );
  const links = [
    {
      routeName: DIAGNOSTIC_ROUTES.LAB_REQUEST_QUEUE,
      icon: 'flask-outline',
      count: labRequests?.length,
    },
    { routeName: CHAT_ROUTES.ABUSE_REPORTS, icon: 'flag-outline', count: reports?.length },
  ];
  return <LinkList links={links} />;
};

export const OperatorMorePage = () => {
  const { t } = useTranslation('account');

  return (
    <Page title={t('tabs.OperatorMore')}>
      <SectionHeader title={t('more.queues')} />
      <QueueLinks />
      <SectionHeader title={t('more.setup')} />
      <LinkList links={SETUP_LINKS} />
      <LinkList links={RECORD_LINKS}>
        <LanguageRow />
      </LinkList>
      <RoleSwitchButton />
      <SignOutButton />
    </Page>
  );
};
