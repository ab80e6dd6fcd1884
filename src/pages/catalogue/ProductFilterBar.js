import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Chip } from '../../widgets/Chip.js';
import { ChipRow } from '../../widgets/ChipRow.js';
import { listFilterOptions } from './listFilterOptions.js';
import { ProductFilterSheet } from './ProductFilterSheet.js';

/** "Filters", a removable chip for each filter in use, and a shortcut to each of the others. */
export const ProductFilterBar = memo(({ filters, onChange }) => {
  const { t } = useTranslation('catalogue');
  const [openNames, setOpenNames] = useState(null);
  const definitions = listFilterOptions(t);

  const openSheet = names => {
    Keyboard.dismiss();
    setOpenNames(names);
  };

  const applyFilters = nextFilters => {
    setOpenNames(null);
    onChange(nextFilters);
  };

  const renderActiveChip = ({ name, options }) => {
    const { label } = options.find(option => option.value === filters[name]);
    return (
      <Chip
        key={name}
        isSelected
        isRemovable
        label={label}
        aria-label={t('filters.remove', { label })}
        onPress={() => onChange({ ...filters, [name]: null })}
      />
    );
  };

  return (
    <>
      <ChipRow>
        <Chip
          icon="tune-variant"
          label={t('actions.filters')}
          onPress={() => openSheet(Object.keys(filters))}
        />
        {definitions.filter(({ name }) => filters[name] !== null).map(renderActiveChip)}
        {definitions
          .filter(({ name }) => filters[name] === null)
          .map(definition => (
            <Chip
              key={definition.name}
              label={definition.label}
              onPress={() => openSheet([definition.name])}
            />
          ))}
      </ChipRow>
      {openNames && (
        <ProductFilterSheet
          definitions={definitions.filter(({ name }) => openNames.includes(name))}
          filters={filters}
          onApply={applyFilters}
          onClose={() => setOpenNames(null)}
        />
      )}
    </>
  );
});
