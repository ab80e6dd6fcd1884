import { DomainError } from '@kushal/domain/common/DomainError.js';
import Ajv from 'ajv';

const ajv = new Ajv({ keywords: ['errorMessage'], allowUnionTypes: true });

/** Throws `invalid_argument` with the first field of `data` that violates `schema`. */
export const assertValid = (schema, data) => {
  const validate = ajv.compile(schema);
  if (validate(data)) return;
  const [{ instancePath, message }] = validate.errors;
  throw new DomainError('invalid_argument', { field: instancePath, constraint: message });
};
