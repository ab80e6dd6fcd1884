import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '../../widgets/FilterChips.js';
import { ConfirmationFooter } from './ConfirmationFooter.js';
import { InventoryRow } from './InventoryRow.js';
import { StockAdjustmentSheet } from './StockAdjustmentSheet.js';
import { UnconfirmedRow } from './UnconfirmedRow.js';
import { useInventoryList } from './useInventoryList.js';
import { INVENTORY_ROUTES } from '../../routes/inventory.js';
import { Button } from '../../widgets/Button.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { IconButton } from '../../widgets/IconButton.js';
import { Notice } from '../../widgets/Notice.js';
import { Page } from '../../widgets/Page.js';
import { PagedList } from '../../widgets/PagedList.js';
import { SearchField } from '../../widgets/SearchField.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { SortChip } from '../../widgets/SortChip.js';

const FILTERS = ['all', 'lowStock', 'unconfirmed', 'inactive'];

const EMPTY_PICTOGRAMS = { all: 'capsule', search: 'search' };

/** The operator's Catalogue tab: every product, with stock changes and composition confirmation. */
export const InventoryPage = ({ navigation }) => {
  const { t } = useTranslation('inventory');
  const {
    query,
    filter,
    searchText,
    changeFilter,
    changeSearchText,
    sortOrders,
    sortOrder,
    setSortOrder,
  } = useInventoryList();
  const [adjustedId, setAdjustedId] = useState(null);
  const [selectedIds, setSelectedIds] = useState([]);
  const products = query.currentData ?? [];
  const isConfirming = filter === 'unconfirmed' && products.length > 0;
  const emptyKey = searchText.trim() ? 'search' : filter;

  const openImport = () => navigation.navigate(INVENTORY_ROUTES.PRICE_LIST_IMPORT);
  const openEditor = useCallback(
    productId => navigation.navigate(INVENTORY_ROUTES.PRODUCT_EDITOR, { productId }),
    [navigation]
  );
  const toggleSelection = useCallback(
    id =>
      setSelectedIds(ids =>
        ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id]
      ),
    []
  );
  const renderProduct = useCallback(
    ({ item }) =>
      isConfirming ? (
        <UnconfirmedRow
          product={item}
          isSelected={selectedIds.includes(item.id)}
          onToggle={toggleSelection}
          onEdit={openEditor}
        />
      ) : (
        <InventoryRow product={item} onEdit={openEditor} onAdjustStock={setAdjustedId} />
      ),
    [isConfirming, selectedIds, toggleSelection, openEditor]
  );

  const sortChip = sortOrders.length > 1 && query.currentData?.length !== 0 && (
    <SortChip values={sortOrders} selectedValue={sortOrder} onSelect={setSortOrder} />
  );

  return (
    <Page
      title={t('list.title')}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="truck-outline"
            label={t('suppliers.title')}
            onPress={() => navigation.navigate(INVENTORY_ROUTES.SUPPLIERS)}
          />
          <IconButton icon="file-upload-outline" label={t('import.title')} onPress={openImport} />
        </>
      }
      toolbar={
        <>
          <SearchField
            value={searchText}
            onChangeText={changeSearchText}
            placeholder={t('list.search')}
          />
          <FilterChips
            values={FILTERS}
            selectedValue={filter}
            getLabel={name => t(`list.filters.${name}`)}
            onSelect={changeFilter}
          />
        </>
      }
      footer={
        isConfirming ? (
          <ConfirmationFooter
            products={products}
            selectedIds={selectedIds}
            onSelect={setSelectedIds}
          />
        ) : (
          <Button icon="plus" label={t('product.addTitle')} onPress={() => openEditor()} />
        )
      }
    >
      <PagedList
        query={query}
        renderItem={renderProduct}
        header={isConfirming ? <Notice message={t('confirmation.explanation')} /> : sortChip}
        skeleton={<Skeleton hasFooter />}
        emptyState={
          <EmptyState
            pictogram={EMPTY_PICTOGRAMS[emptyKey] ?? 'checklist'}
            title={t(`list.empty.${emptyKey}.title`)}
            message={t(`list.empty.${emptyKey}.message`)}
          >
            {emptyKey === 'all' && (
              <Button variant="outlined" label={t('import.title')} onPress={openImport} />
            )}
          </EmptyState>
        }
      />
      <StockAdjustmentSheet
        product={products.find(({ id }) => id === adjustedId)}
        onClose={() => setAdjustedId(null)}
      />
    </Page>
  );
};
