import { formatPaise } from '@kushal/domain/common/money.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { labTestsApi } from '../../database/diagnostics/labTestsApi.js';
import { useWatchFacilityQuery } from '../../database/facilities/facilitiesApi.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { DIAGNOSTIC_ROUTES } from '../../routes/diagnostics.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { Icon } from '../../widgets/Icon.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Notice } from '../../widgets/Notice.js';
import { Page } from '../../widgets/Page.js';
import { PagedList } from '../../widgets/PagedList.js';
import { Row } from '../../widgets/Row.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { Tag } from '../../widgets/Tag.js';

const PriceRow = memo(
  ({ labTest: { id, facilityId, name, pricePaise, homeCollection, active } }) => {
    const { t } = useTranslation('diagnostics');
    const navigation = useNavigation();

    return (
      <Card isList>
        <ListRow
          title={name}
          subtitle={t(homeCollection ? 'homeCollection' : 'labOnly')}
          trailing={
            <Row>
              {!active && <Tag tone="neutral" label={t('admin.inactive')} />}
              <AppText variant="strong">{formatPaise(pricePaise)}</AppText>
              <Icon name="chevron-right" color="secondaryText" />
            </Row>
          }
          onPress={() =>
            navigation.navigate(DIAGNOSTIC_ROUTES.LAB_TEST_FORM, { facilityId, testId: id })
          }
        />
      </Card>
    );
  }
);

const renderTest = ({ item }) => <PriceRow labTest={item} />;

export const LabPriceListPage = ({
  navigation,
  route: {
    params: { facilityId },
  },
}) => {
  const { t } = useTranslation('diagnostics');
  const lab = useWatchFacilityQuery(facilityId).currentData;
  const testsQuery = usePagedQuery(labTestsApi.endpoints.listAllLabTests, facilityId);

  return (
    <Page
      title={lab?.name ?? t('admin.title')}
      isScrollable={false}
      footer={
        <Button
          icon="plus"
          label={t('admin.addTest')}
          onPress={() => navigation.navigate(DIAGNOSTIC_ROUTES.LAB_TEST_FORM, { facilityId })}
        />
      }
    >
      <PagedList
        query={testsQuery}
        renderItem={renderTest}
        header={
          lab && !lab.verified ? <Notice tone="warning" message={t('admin.unverifiedLab')} /> : null
        }
        skeleton={<Skeleton leading="none" />}
        emptyState={
          <EmptyState
            pictogram="labFlask"
            title={t('labs.noTestsTitle')}
            message={t('admin.emptyMessage')}
          />
        }
      />
    </Page>
  );
};
