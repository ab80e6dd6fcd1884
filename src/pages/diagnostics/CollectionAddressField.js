import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ACCOUNT_ROUTES } from '../../routes/account.js';
import { formatAddress } from '../../utilities/formatAddress.js';
import { Card } from '../../widgets/Card.js';
import { Field } from '../../widgets/form/Field.js';
import { ListRow } from '../../widgets/ListRow.js';
import { RadioRow } from '../../widgets/RadioRow.js';

/** Chooses one of `addresses` by its id, or adds another. */
export const CollectionAddressField = ({ addresses, value, onChange, error }) => {
  const { t } = useTranslation('diagnostics');
  const navigation = useNavigation();

  return (
    <Field label={t('visit.address')} error={error}>
      <Card isList>
        {addresses.map(({ id, label, line, pinCode }) => (
          <RadioRow
            key={id}
            title={label}
            subtitle={formatAddress({ line, pinCode })}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
        <ListRow
          icon="plus"
          color="primary"
          title={t('visit.addAddress')}
          onPress={() => navigation.navigate(ACCOUNT_ROUTES.ADDRESS_FORM)}
        />
      </Card>
    </Field>
  );
};
