import { EMPTY_FILTERS } from '@kushal/domain/search/filters.js';
import { MAX_QUERY_LENGTH, parseQuery } from '@kushal/domain/search/parseQuery.js';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDebouncedValue } from '../../hooks/useDebouncedValue.js';
import { CartButton } from '../../widgets/CartButton.js';
import { Page } from '../../widgets/Page.js';
import { SearchField } from '../../widgets/SearchField.js';
import { ProductFilterBar } from './ProductFilterBar.js';
import { SearchResults } from './SearchResults.js';
import { SearchSuggestions } from './SearchSuggestions.js';
import { useCartFooter } from './useCartFooter.js';

/** Each search costs reads and bytes, so it waits for a pause longer than a slow typist's. */
const TYPING_PAUSE_MS = 400;

export const SearchPage = ({ route }) => {
  const { query = '', category = null, includesDoctors = false } = route.params ?? {};
  const { t } = useTranslation('catalogue');
  const footer = useCartFooter();
  const inputRef = useRef(null);
  const [input, setInput] = useState(query);
  const [filters, setFilters] = useState({ ...EMPTY_FILTERS, category });
  const text = useDebouncedValue(parseQuery(input) ? input.trim() : '', TYPING_PAUSE_MS);
  const hasFilters = Object.values(filters).some(value => value !== null);

  const clearFilters = useCallback(() => setFilters(EMPTY_FILTERS), []);
  const clearText = useCallback(() => {
    setInput('');
    inputRef.current.focus();
  }, []);

  const selectText = recentText => {
    Keyboard.dismiss();
    setInput(recentText);
  };

  const selectCategory = selectedCategory => {
    Keyboard.dismiss();
    setFilters({ ...filters, category: selectedCategory });
  };

  return (
    <Page
      title={
        <SearchField
          ref={inputRef}
          autoFocus={!query && !category}
          value={input}
          onChangeText={setInput}
          leading={null}
          maxLength={MAX_QUERY_LENGTH}
          placeholder={t(includesDoctors ? 'search.placeholderWithDoctors' : 'search.placeholder')}
        />
      }
      actions={<CartButton />}
      toolbar={<ProductFilterBar filters={filters} onChange={setFilters} />}
      footer={footer}
      isScrollable={false}
    >
      {text || hasFilters ? (
        <SearchResults
          text={text}
          filters={filters}
          includesDoctors={includesDoctors && !hasFilters}
          onClearFilters={hasFilters ? clearFilters : null}
          onClearText={clearText}
        />
      ) : (
        <SearchSuggestions onSelectText={selectText} onSelectCategory={selectCategory} />
      )}
    </Page>
  );
};
