import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SupplierList } from './SupplierList.js';
import { useGetInventorySupplierQuery } from '../../database/inventory/inventoryApi.js';
import { SPACING } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { BottomSheet } from '../../widgets/BottomSheet.js';
import { Button } from '../../widgets/Button.js';
import { Field } from '../../widgets/form/Field.js';
import { Icon } from '../../widgets/Icon.js';
import { inputStyles } from '../../widgets/InputBox.js';
import { SearchField } from '../../widgets/SearchField.js';
import { Touchable } from '../../widgets/Touchable.js';

/** Chooses a supplier in a sheet. `value` is its id, or null. */
export const SupplierField = ({ value, onChange, error }) => {
  const { t } = useTranslation('inventory');
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const { currentData: supplier } = useGetInventorySupplierQuery(value, { skip: !value });
  const label = t('fields.supplierId');
  const valueText = supplier?.name ?? t(value ? 'loading' : 'suppliers.choose');

  const selectSupplier = useCallback(
    selectedSupplier => {
      onChange(selectedSupplier?.id ?? null);
      setIsOpen(false);
    },
    [onChange]
  );

  return (
    <Field label={label} error={error} isOptional>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        style={inputStyles.box}
        onPress={() => setIsOpen(true)}
      >
        <AppText color={supplier ? 'text' : 'secondaryText'} style={styles.name}>
          {valueText}
        </AppText>
        <Icon name="chevron-down" color="secondaryText" />
      </Touchable>
      <BottomSheet
        isVisible={isOpen}
        isScrollable={false}
        title={t('suppliers.choose')}
        onClose={() => setIsOpen(false)}
        footer={
          <Button variant="text" label={t('suppliers.none')} onPress={() => selectSupplier(null)} />
        }
      >
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('suppliers.search')}
          style={styles.search}
        />
        <SupplierList searchText={searchText} onSelect={selectSupplier} />
      </BottomSheet>
    </Field>
  );
};

const styles = StyleSheet.create({
  name: { flex: 1 },
  search: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
});
