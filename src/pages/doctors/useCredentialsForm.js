import { collapseWhitespace, normalizeDigits } from '@kushal/domain/common/normalize.js';
import { credentialsFormSchema } from '@kushal/domain/doctors/schemas.js';

import { validateCredentialsForm } from '../../generated/doctorsValidators.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

const mapCredentials = getValue =>
  Object.fromEntries(
    Object.keys(credentialsFormSchema.properties).map(name => [name, getValue(name)])
  );

export const toCredentials = values =>
  mapCredentials(name => collapseWhitespace(normalizeDigits(values[name])));

/** The form for `CredentialsFields`, filled from any fields of `initialValues`. */
export const useCredentialsForm = initialValues =>
  useSchemaForm({
    validate: validateCredentialsForm,
    defaultValues: mapCredentials(name => initialValues[name] ?? ''),
    toData: toCredentials,
  });
