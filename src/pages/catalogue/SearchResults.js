import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useDoctorLookup } from '../../hooks/useDoctorLookup.js';
import { useProductSearch } from '../../hooks/useProductSearch.js';
import { COLORS } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { CorrectedTerm } from '../../widgets/catalogue/CorrectedTerm.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { PagedList } from '../../widgets/PagedList.js';
import { Row } from '../../widgets/Row.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { DoctorMatches } from '../doctors/DoctorMatches.js';
import { renderProductCard } from './ProductCard.js';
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

const NoResults = ({ onClearFilters, onClearText }) => {
  const { t } = useTranslation('catalogue');

  return (
    <EmptyState
      pictogram="search"
      title={t('search.emptyTitle')}
      message={t(onClearFilters ? 'search.emptyFilteredMessage' : 'search.emptyMessage')}
      actionLabel={t(onClearFilters ? 'filters.clear' : 'search.searchAgain')}
      onAction={onClearFilters ?? onClearText}
    />
  );
};

/**
 * The products for `text` and `filters`, below the matching doctors with `includesDoctors`.
 * `onClearFilters` is null when no filter is in use.
 */
export const SearchResults = memo(({ text, filters, includesDoctors, ...emptyActions }) => {
  const { t } = useTranslation('catalogue');
  const listRef = useRef(null);
  const search = useProductSearch({ text, filters });
  const { isOutdated, correctedTerm } = search;
  const hasProducts = search.currentData?.length > 0;
  const hasNoProducts = !isOutdated && search.currentData?.length === 0;
  const doctorLookup = useDoctorLookup(text, { skip: !includesDoctors, hasNoProducts });
  const hasDoctors = doctorLookup.matches.length > 0;
  const hasStatus = isOutdated || Boolean(correctedTerm);
  useRecentSearchRecorder(hasDoctors || (hasProducts && !isOutdated) ? text : null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [text, filters]);

  const header = (
    <>
      {hasDoctors && <DoctorMatches text={text} matches={doctorLookup.matches} />}
      {hasDoctors && hasProducts && <SectionHeader title={t('tabs.Medicines')} />}
      {hasStatus && <SearchStatus isOutdated={isOutdated} correctedTerm={correctedTerm} />}
    </>
  );

  const skeleton = <Skeleton hasFooter />;
  const emptyState = doctorLookup.isPending ? skeleton : <NoResults {...emptyActions} />;

  return (
    <PagedList
      ref={listRef}
      query={search}
      renderItem={renderProductCard}
      header={hasDoctors || hasStatus ? header : null}
      skeleton={skeleton}
      emptyState={hasDoctors ? null : emptyState}
      keyboardDismissMode="on-drag"
      style={isOutdated && styles.outdated}
    />
  );
});

const styles = StyleSheet.create({
  outdated: { opacity: 0.6 },
});
