import { credentialsFormSchema } from '@kushal/domain/doctors/schemas.js';
import { useTranslation } from 'react-i18next';

import { Card } from '../../widgets/Card.js';
import { ListRow } from '../../widgets/ListRow.js';

const FIELD_NAMES = Object.keys(credentialsFormSchema.properties);

/** Lists `credentials`. A value that differs from that of `listedDoctor` is shown beside it. */
export const CredentialsCard = ({ credentials, listedDoctor }) => {
  const { t } = useTranslation('doctors');
  const formatValue = (fields, name) =>
    name === 'specialization' ? t(`specializations.${fields[name]}`) : fields[name];

  return (
    <Card isList>
      {FIELD_NAMES.map(name => (
        <ListRow
          key={name}
          overline={t(`fields.${name}`)}
          title={formatValue(credentials, name)}
          subtitle={
            listedDoctor &&
            listedDoctor[name] !== credentials[name] &&
            t('verification.listedValue', { value: formatValue(listedDoctor, name) })
          }
        />
      ))}
    </Card>
  );
};
