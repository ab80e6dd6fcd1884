import { set, useForm } from 'react-hook-form';

const REASON_BY_KEYWORD = {
  required: 'field_required',
  minLength: 'field_required',
  enum: 'field_choice_required',
  minItems: 'field_choice_required',
  maxLength: 'field_too_long',
  maxItems: 'field_too_many',
  minimum: 'field_too_small',
  maximum: 'field_too_large',
};

/** Returns `[fieldName, error]` for each schema violation, the first of a field last. */
const listSchemaErrors = (validate, data) =>
  (validate(data) ? [] : [...validate.errors].reverse()).map(
    ({ instancePath, keyword, message, params }) => {
      const fieldName = [...instancePath.split('/'), params.missingProperty]
        .filter(Boolean)
        .join('.');
      const reason = keyword === 'errorMessage' ? message : REASON_BY_KEYWORD[keyword];
      return [
        fieldName || 'root',
        { reason: reason ?? 'field_invalid', details: { limit: params.limit } },
      ];
    }
  );

/**
 * react-hook-form with a generated validator. `toData(values)` normalizes what was typed, and the
 * submit handler gets its result. `checkData(data)` returns `{ [fieldName]: reason }` for rules
 * that the schema cannot express; a falsy reason passes.
 */
export const useSchemaForm = ({
  validate,
  defaultValues,
  toData = values => values,
  checkData = () => ({}),
}) =>
  useForm({
    defaultValues,
    resolver: values => {
      const data = toData(values);
      const ruleErrors = Object.entries(checkData(data))
        .filter(([, reason]) => reason)
        .map(([fieldName, reason]) => [fieldName, { reason }]);
      const fieldErrors = [...ruleErrors, ...listSchemaErrors(validate, data)];

      const errors = {};
      fieldErrors.forEach(([fieldName, error]) =>
        set(errors, fieldName, { type: 'schema', ...error })
      );
      return { values: fieldErrors.length === 0 ? data : {}, errors };
    },
  });
