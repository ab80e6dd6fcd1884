import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { COLORS } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { PagedList } from '../../widgets/PagedList.js';
import { Row } from '../../widgets/Row.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { CorrectedTerm } from './CorrectedTerm.js';
import { renderProductCard } from './ProductCard.js';
import { useProductSearch } from './useProductSearch.js';
import { useRecentSearchRecorder } from './useRecentSearchRecorder.js';

const SearchStatus = ({ isOutdated, correctedTerm }) => {
  const { t } = useTranslation('catalogue');
  if (!isOutdated) return <CorrectedTerm term={correctedTerm} />;

  return (
    <Row>
      <ActivityIndicator size="small" color={COLORS.primary} />
      <AppText color="secondaryText">{t('search.updating')}</AppText>
    </Row>
  );
};

/** The products for `text` and `filters`. `onClearFilters` is null when no filter is in use. */
export const SearchResults = memo(({ text, filters, onClearFilters, onClearText }) => {
  const { t } = useTranslation('catalogue');
  const listRef = useRef(null);
  const search = useProductSearch({ text, filters });
  const { isOutdated, correctedTerm } = search;
  useRecentSearchRecorder(!isOutdated && search.currentData?.length > 0 ? text : null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [text, filters]);

  return (
    <PagedList
      ref={listRef}
      query={search}
      renderItem={renderProductCard}
      header={
        (isOutdated || correctedTerm) && (
          <SearchStatus isOutdated={isOutdated} correctedTerm={correctedTerm} />
        )
      }
      skeleton={<Skeleton hasFooter />}
      emptyState={
        <EmptyState
          pictogram="search"
          title={t('search.emptyTitle')}
          message={t(onClearFilters ? 'search.emptyFilteredMessage' : 'search.emptyMessage')}
          actionLabel={t(onClearFilters ? 'filters.clear' : 'search.searchAgain')}
          onAction={onClearFilters ?? onClearText}
        />
      }
      keyboardDismissMode="on-drag"
      style={isOutdated && styles.outdated}
    />
  );
});

const styles = StyleSheet.create({
  outdated: { opacity: 0.6 },
});
