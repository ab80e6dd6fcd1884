import { CONDITION_CODES } from '@kushal/domain/records/conditions.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { SPACING } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { BottomSheet } from '../../widgets/BottomSheet.js';
import { Button } from '../../widgets/Button.js';
import { Column } from '../../widgets/Column.js';
import { Divider } from '../../widgets/Divider.js';
import { Field } from '../../widgets/form/Field.js';
import { Icon } from '../../widgets/Icon.js';
import { inputStyles } from '../../widgets/InputBox.js';
import { RadioRow } from '../../widgets/RadioRow.js';
import { SearchField } from '../../widgets/SearchField.js';
import { Touchable } from '../../widgets/Touchable.js';

const ConditionList = ({ selectedCode, onSelect }) => {
  const { t } = useTranslation('records');
  const [searchText, setSearchText] = useState('');

  // Reports are in English, so the English title matches in every language.
  const isMatch = code =>
    `${code} ${t(`conditions.${code}`)} ${t(`conditions.${code}`, { lng: 'en' })}`
      .toLowerCase()
      .includes(searchText.trim().toLowerCase());

  const compareTitles = (first, second) =>
    t(`conditions.${first}`).localeCompare(t(`conditions.${second}`));

  return (
    <>
      <Column style={styles.search}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('form.searchConditions')}
        />
      </Column>
      <FlatList
        data={CONDITION_CODES.filter(isMatch).sort(compareTitles)}
        keyExtractor={code => code}
        renderItem={({ item: code }) => (
          <RadioRow
            title={t(`conditions.${code}`)}
            subtitle={code}
            isSelected={code === selectedCode}
            onPress={() => onSelect(code)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<AppText color="secondaryText">{t('form.noCondition')}</AppText>}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
};

/** Chooses an ICD-10 category. `value` is its code, or null. */
export const ConditionField = ({ value, onChange, error }) => {
  const { t } = useTranslation('records');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('form.condition');
  const valueText = value ? `${t(`conditions.${value}`)} (${value})` : t('form.chooseCondition');

  const selectCode = code => {
    setIsSheetOpen(false);
    onChange(code);
  };

  return (
    <Field label={label} error={error} isOptional>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText}
        onPress={() => setIsSheetOpen(true)}
        style={[inputStyles.box, styles.box]}
      >
        <AppText color={value ? 'text' : 'secondaryText'}>{valueText}</AppText>
        <Icon name="chevron-down" color="secondaryText" />
      </Touchable>
      <BottomSheet
        isVisible={isSheetOpen}
        isScrollable={false}
        title={label}
        footer={
          value && (
            <Button variant="text" label={t('actions.clear')} onPress={() => selectCode(null)} />
          )
        }
        onClose={() => setIsSheetOpen(false)}
      >
        <ConditionList selectedCode={value} onSelect={selectCode} />
      </BottomSheet>
    </Field>
  );
};

const styles = StyleSheet.create({
  box: { justifyContent: 'space-between' },
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  list: { paddingHorizontal: SPACING.lg },
});
