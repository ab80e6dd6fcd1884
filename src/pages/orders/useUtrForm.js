import { compactNumber } from '@kushal/domain/common/normalize.js';

import { validateUtrForm } from '../../generated/ordersValidators.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export const useUtrForm = (defaultUtr = '') =>
  useSchemaForm({
    validate: validateUtrForm,
    defaultValues: { utr: defaultUtr },
    toData: ({ utr }) => ({ utr: compactNumber(utr) }),
  });
