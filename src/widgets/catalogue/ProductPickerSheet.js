import { parseQuery } from '@kushal/domain/search/parseQuery.js';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { useProductSearch } from '../../hooks/useProductSearch.js';
import { SPACING } from '../../styles/tokens.js';
import { BottomSheet } from '../BottomSheet.js';
import { Divider } from '../Divider.js';
import { EmptyState } from '../EmptyState.js';
import { ListRow } from '../ListRow.js';
import { PagedList } from '../PagedList.js';
import { ProductPictogram } from '../ProductPictogram.js';
import { SearchField } from '../SearchField.js';
import { CorrectedTerm } from './CorrectedTerm.js';

const PickerRow = memo(({ product, onSelect }) => (
  <ListRow
    leading={<ProductPictogram product={product} size={44} />}
    title={product.name}
    subtitle={product.composition || product.packLabel}
    onPress={() => onSelect(product)}
  />
));

const PickerResults = ({ text, onSelect }) => {
  const { t } = useTranslation('catalogue');
  const search = useProductSearch({ text });
  const renderItem = useCallback(
    ({ item }) => <PickerRow product={item} onSelect={onSelect} />,
    [onSelect]
  );

  return (
    <PagedList
      query={search}
      renderItem={renderItem}
      header={search.correctedTerm && <CorrectedTerm term={search.correctedTerm} />}
      emptyState={
        <EmptyState
          pictogram="search"
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
        />
      }
      ItemSeparatorComponent={Divider}
      contentContainerStyle={styles.content}
      style={search.isOutdated && styles.outdated}
    />
  );
};

const ProductPicker = ({ onSelect }) => {
  const { t } = useTranslation('catalogue');
  const [input, setInput] = useState('');
  const text = useDebouncedValue(input.trim());

  return (
    <>
      <View style={styles.content}>
        <SearchField
          autoFocus
          value={input}
          onChangeText={setInput}
          placeholder={t('search.placeholder')}
        />
      </View>
      {parseQuery(text) ? (
        <PickerResults text={text} onSelect={onSelect} />
      ) : (
        <EmptyState
          pictogram="search"
          title={t('search.hintTitle')}
          message={t('search.hintMessage')}
        />
      )}
    </>
  );
};

/** Searches the catalogue and passes the chosen product to `onSelect`. The caller closes it. */
export const ProductPickerSheet = ({ isVisible, onSelect, onClose }) => {
  const { t } = useTranslation('catalogue');

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('picker.title')}
      isScrollable={false}
    >
      <ProductPicker onSelect={onSelect} />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  outdated: { opacity: 0.6 },
});
