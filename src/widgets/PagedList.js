import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import { useQueryStatus } from '../hooks/useQueryStatus.js';
import { COLORS, SPACING } from '../styles/tokens.js';
import { Button } from './Button.js';
import { Column } from './Column.js';
import { ErrorState } from './ErrorState.js';
import { LastUpdated } from './LastUpdated.js';
import { Skeleton } from './Skeleton.js';

const getItemKey = item => item.id;

/**
 * A virtualised list with every state, for a page with `isScrollable={false}`. `query` comes from
 * `usePagedQuery`, `usePagedLiveQuery` or a query hook whose data is an array. Other props go to
 * the FlatList; keep `renderItem` stable so that unchanged rows do not render again.
 */
export const PagedList = ({
  query,
  header,
  footer,
  emptyState,
  errorState,
  skeleton = <Skeleton />,
  ...listProps
}) => {
  const { t } = useTranslation();
  const { status, error, staleSince } = useQueryStatus(query);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = async () => {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  };

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching && !query.error) query.fetchNextPage();
  };

  const placeholders = {
    loading: skeleton,
    error: errorState ?? <ErrorState error={error} onRetry={query.refetch} />,
    ready: emptyState,
  };

  return (
    <FlatList
      data={status === 'ready' ? query.currentData : null}
      keyExtractor={getItemKey}
      ListHeaderComponent={
        (header || staleSince) && (
          <Column gap="md">
            {header}
            {staleSince && <LastUpdated instant={staleSince} />}
          </Column>
        )
      }
      ListEmptyComponent={placeholders[status]}
      ListFooterComponent={
        status === 'ready' && (
          <Column gap="md">
            {query.isFetchingNextPage && <Skeleton count={1} />}
            {query.error && (
              <Button variant="text" label={t('actions.retry')} onPress={query.refetch} />
            )}
            {footer}
          </Column>
        )
      }
      refreshControl={
        query.refetch && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            colors={[COLORS.primary]}
            tintColor={COLORS.primary}
          />
        )
      }
      onEndReached={loadNextPage}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      initialNumToRender={8}
      windowSize={7}
      strictMode
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
});
