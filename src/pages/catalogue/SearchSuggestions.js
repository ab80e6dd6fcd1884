import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { recentSearchesCleared } from '../../reducers/catalogue.js';
import { selectRecentSearches } from '../../selectors/catalogue.js';
import { SPACING } from '../../styles/tokens.js';
import { Chip } from '../../widgets/Chip.js';
import { Notice } from '../../widgets/Notice.js';
import { Row } from '../../widgets/Row.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { CategoryTiles } from './CategoryTiles.js';

/** What the search page shows before anything is typed: recent searches and the categories. */
export const SearchSuggestions = ({ onSelectText, onSelectCategory }) => {
  const { t } = useTranslation('catalogue');
  const dispatch = useDispatch();
  const recentSearches = useSelector(selectRecentSearches);

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {recentSearches.length > 0 ? (
        <>
          <SectionHeader
            title={t('search.recent')}
            actionLabel={t('actions.clear')}
            onAction={() => dispatch(recentSearchesCleared())}
          />
          <Row wrap gap="md">
            {recentSearches.map(text => (
              <Chip key={text} icon="history" label={text} onPress={() => onSelectText(text)} />
            ))}
          </Row>
        </>
      ) : (
        <Notice
          tone="primary"
          icon="lightbulb-outline"
          title={t('search.hintTitle')}
          message={t('search.hintMessage')}
        />
      )}
      <SectionHeader title={t('medicines.categories')} />
      <CategoryTiles onSelect={onSelectCategory} />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
});
