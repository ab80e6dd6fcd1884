import { Chip } from '../Chip.js';
import { Row } from '../Row.js';
import { Field } from './Field.js';

/** Chips for `options` (`{ value, label }`). With `isMultiple`, `value` is an array. */
export const ChoiceField = ({ options, value, onChange, isMultiple, ...fieldProps }) => {
  const isSelected = option => (isMultiple ? value.includes(option.value) : value === option.value);

  const getNextValue = option => {
    if (!isMultiple) return fieldProps.isOptional && isSelected(option) ? null : option.value;
    return isSelected(option)
      ? value.filter(item => item !== option.value)
      : [...value, option.value];
  };

  return (
    <Field {...fieldProps}>
      <Row wrap>
        {options.map(option => (
          <Chip
            key={option.label}
            label={option.label}
            language={option.language}
            isSelected={isSelected(option)}
            onPress={() => onChange(getNextValue(option))}
          />
        ))}
      </Row>
    </Field>
  );
};
