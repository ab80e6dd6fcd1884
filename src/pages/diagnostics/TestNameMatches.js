import { searchTestNames } from '@kushal/domain/diagnostics/searchTestNames.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetTestNamesQuery } from '../../database/diagnostics/labTestsApi.js';
import { DIAGNOSTIC_ROUTES } from '../../routes/diagnostics.js';
import { Card } from '../../widgets/Card.js';
import { Chip } from '../../widgets/Chip.js';
import { ChipRow } from '../../widgets/ChipRow.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { ListRow } from '../../widgets/ListRow.js';
import { QueryView } from '../../widgets/QueryView.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';

const POPULAR_TEST_COUNT = 8;
const MAX_MATCH_COUNT = 20;

/** The tests that match `searchText`, or the most widely offered ones while it is empty. */
export const TestNameMatches = ({ searchText, hasLabMatches }) => {
  const { t } = useTranslation('diagnostics');
  const navigation = useNavigation();
  const namesQuery = useGetTestNamesQuery();

  const openTest = ({ testKey, name }) =>
    navigation.navigate(DIAGNOSTIC_ROUTES.TEST_PRICES, { testKey, name });

  if (searchText === '') {
    const popularTests = namesQuery.currentData?.slice(0, POPULAR_TEST_COUNT) ?? [];
    return (
      popularTests.length > 0 && (
        <>
          <SectionHeader title={t('search.comparePrices')} />
          <ChipRow>
            {popularTests.map(test => (
              <Chip key={test.testKey} label={test.name} onPress={() => openTest(test)} />
            ))}
          </ChipRow>
        </>
      )
    );
  }

  const renderMatches = tests => {
    const matches = searchTestNames(tests, searchText).slice(0, MAX_MATCH_COUNT);
    if (matches.length === 0) {
      return (
        !hasLabMatches && (
          <EmptyState
            pictogram="search"
            title={t('search.noMatches')}
            message={t('search.noMatchesHint')}
          />
        )
      );
    }
    return (
      <Card isList>
        {matches.map(test => (
          <ListRow
            key={test.testKey}
            icon="test-tube"
            title={test.name}
            subtitle={t('search.comparePrices')}
            onPress={() => openTest(test)}
          />
        ))}
      </Card>
    );
  };

  return <QueryView query={namesQuery}>{renderMatches}</QueryView>;
};
