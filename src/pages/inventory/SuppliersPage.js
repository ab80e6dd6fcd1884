import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SupplierList } from './SupplierList.js';
import { INVENTORY_ROUTES } from '../../routes/inventory.js';
import { Button } from '../../widgets/Button.js';
import { Page } from '../../widgets/Page.js';
import { SearchField } from '../../widgets/SearchField.js';

export const SuppliersPage = ({ navigation }) => {
  const { t } = useTranslation('inventory');
  const [searchText, setSearchText] = useState('');
  const openEditor = useCallback(
    supplier => navigation.navigate(INVENTORY_ROUTES.SUPPLIER_EDITOR, { supplier }),
    [navigation]
  );

  return (
    <Page
      title={t('suppliers.title')}
      isScrollable={false}
      toolbar={
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('suppliers.search')}
        />
      }
      footer={<Button icon="plus" label={t('suppliers.addTitle')} onPress={() => openEditor()} />}
    >
      <SupplierList searchText={searchText} onSelect={openEditor} />
    </Page>
  );
};
