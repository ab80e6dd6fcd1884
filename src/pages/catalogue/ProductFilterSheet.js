import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../widgets/BottomSheet.js';
import { Button } from '../../widgets/Button.js';
import { ChoiceField } from '../../widgets/form/ChoiceField.js';
import { Row } from '../../widgets/Row.js';

/**
 * Edits the filters that `definitions` lists. It holds a draft, so that the server is asked once,
 * on "Show results". Mount it only while it is open.
 */
export const ProductFilterSheet = ({ definitions, filters, onApply, onClose }) => {
  const { t } = useTranslation('catalogue');
  const [draft, setDraft] = useState(filters);
  const clearedFilters = Object.fromEntries(definitions.map(({ name }) => [name, null]));

  return (
    <BottomSheet
      isVisible
      title={t('actions.filters')}
      onClose={onClose}
      footer={
        <Row gap="md" wrap>
          <Button
            fill
            variant="outlined"
            label={t('actions.clear')}
            onPress={() => onApply({ ...filters, ...clearedFilters })}
          />
          <Button fill label={t('filters.apply')} onPress={() => onApply(draft)} />
        </Row>
      }
    >
      {definitions.map(({ name, label, options }) => (
        <ChoiceField
          key={name}
          label={label}
          options={options}
          value={draft[name]}
          onChange={value => setDraft({ ...draft, [name]: value === draft[name] ? null : value })}
        />
      ))}
    </BottomSheet>
  );
};
