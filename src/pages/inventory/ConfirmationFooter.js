import { MAX_CONFIRMATION_COUNT } from '@kushal/domain/catalogue/limits.js';
import { useTranslation } from 'react-i18next';

import { useConfirmCompositionsMutation } from '../../database/inventory/inventoryApi.js';
import { useToast } from '../../hooks/useToast.js';
import { Button } from '../../widgets/Button.js';
import { Row } from '../../widgets/Row.js';

/** Confirms the compositions of those listed `products` that are in `selectedIds`. */
export const ConfirmationFooter = ({ products, selectedIds, onSelect }) => {
  const { t } = useTranslation('inventory');
  const showToast = useToast();
  const [confirmCompositions] = useConfirmCompositionsMutation();
  const listedIds = products.map(({ id }) => id);
  const productIds = listedIds
    .filter(id => selectedIds.includes(id))
    .slice(0, MAX_CONFIRMATION_COUNT);
  const count = productIds.length;

  const confirmSelection = async () => {
    await confirmCompositions({ productIds }).unwrap();
    onSelect(selectedIds.filter(id => !productIds.includes(id)));
    showToast({ message: t('confirmation.done', { count }) });
  };

  return (
    <Row wrap align="stretch">
      <Button
        fill
        variant="outlined"
        label={t(count > 0 ? 'confirmation.clearSelection' : 'confirmation.selectListed')}
        onPress={() => onSelect(count > 0 ? [] : listedIds)}
      />
      <Button
        fill
        label={count > 0 ? t('confirmation.confirm', { total: count }) : t('actions.confirm')}
        isDisabled={count === 0}
        onPress={confirmSelection}
      />
    </Row>
  );
};
