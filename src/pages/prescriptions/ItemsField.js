import {
  getDefaultDoseUnit,
  isRestrictedMedicine,
} from '@kushal/domain/prescriptions/prescribing.js';
import { MAX_ITEM_COUNT } from '@kushal/domain/prescriptions/schemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { ProductPickerSheet } from '../../widgets/catalogue/ProductPickerSheet.js';
import { Column } from '../../widgets/Column.js';
import { Field } from '../../widgets/form/Field.js';
import { IconButton } from '../../widgets/IconButton.js';
import { PrescriptionItem } from '../../widgets/PrescriptionItem.js';
import { Row } from '../../widgets/Row.js';
import { ItemFormSheet } from './ItemFormSheet.js';

/** iOS does not present a modal while it is dismissing another. */
const PICKER_DISMISSAL_MS = Platform.OS === 'ios' ? 400 : 0;

/** The times and the duration have no default, so the doctor always chooses them. */
const NEW_ITEM = {
  productId: null,
  name: '',
  doseAmount: 1,
  doseUnit: 'tablet',
  times: [],
  foodTiming: 'after',
  dayCount: null,
};

/** The medicines of a prescription, picked from the catalogue or typed. */
export const ItemsField = ({ value: items, onChange, error }) => {
  const { t } = useTranslation('prescriptions');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [draft, setDraft] = useState(null);
  const [refusal, setRefusal] = useState(null);

  const openDraft = (item, index = items.length) => {
    setRefusal(null);
    setDraft({ item, index });
  };

  const selectProduct = product => {
    setIsPickerOpen(false);
    const { id: productId, name } = product;
    if (isRestrictedMedicine(product)) {
      setRefusal({ reason: 'restricted_medicine', details: { name } });
      return;
    }
    const item = { ...NEW_ITEM, productId, name, doseUnit: getDefaultDoseUnit(product) };
    setTimeout(() => openDraft(item), PICKER_DISMISSAL_MS);
  };

  const saveDraft = item => {
    onChange([...items.slice(0, draft.index), item, ...items.slice(draft.index + 1)]);
    setDraft(null);
  };

  return (
    <Field label={t('form.medicines')} hint={t('form.medicinesHint')} error={refusal ?? error}>
      <Column gap="sm">
        {items.map((item, index) => (
          // eslint-disable-next-line react/no-array-index-key -- Items may repeat, and hold no state.
          <Card key={index}>
            <Row gap="xs" align="flex-start">
              <Column fill>
                <PrescriptionItem item={item} />
              </Column>
              <Column>
                <IconButton
                  icon="pencil-outline"
                  color="primary"
                  label={t('form.editItem', { name: item.name })}
                  onPress={() => openDraft(item, index)}
                />
                <IconButton
                  icon="close"
                  color="secondaryText"
                  label={t('form.removeItem', { name: item.name })}
                  onPress={() => onChange(items.filter(other => other !== item))}
                />
              </Column>
            </Row>
          </Card>
        ))}
        {items.length < MAX_ITEM_COUNT && (
          <Row wrap>
            <Button
              fill
              variant="outlined"
              icon="magnify"
              label={t('form.pickItem')}
              onPress={() => setIsPickerOpen(true)}
            />
            <Button
              fill
              variant="outlined"
              icon="keyboard-outline"
              label={t('form.typeItem')}
              onPress={() => openDraft(NEW_ITEM)}
            />
          </Row>
        )}
      </Column>
      <ProductPickerSheet
        isVisible={isPickerOpen}
        onSelect={selectProduct}
        onClose={() => setIsPickerOpen(false)}
      />
      {draft && (
        <ItemFormSheet item={draft.item} onSave={saveDraft} onClose={() => setDraft(null)} />
      )}
    </Field>
  );
};
