import { Chip } from './Chip.js';
import { ChipRow } from './ChipRow.js';

/** A row of chips that selects one of `values`. `getLabel(value)` gives each its text. */
export const FilterChips = ({ values, selectedValue, getLabel, onSelect }) => (
  <ChipRow>
    {values.map(value => (
      <Chip
        key={String(value)}
        label={getLabel(value)}
        isSelected={value === selectedValue}
        onPress={() => onSelect(value)}
      />
    ))}
  </ChipRow>
);
