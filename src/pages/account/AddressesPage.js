import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useReplicaQuery } from '../../hooks/useReplicaQuery.js';
import { ACCOUNT_ROUTES } from '../../routes/account.js';
import { selectAddresses } from '../../selectors/account.js';
import { formatAddress } from '../../utilities/formatAddress.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { formatPhoneNumber } from '../../utilities/formatPhoneNumber.js';

export const AddressesPage = ({ navigation }) => {
  const { t } = useTranslation('account');
  const query = useReplicaQuery('addresses', useSelector(selectAddresses));
  const openForm = addressId => navigation.navigate(ACCOUNT_ROUTES.ADDRESS_FORM, { addressId });

  return (
    <Page
      title={t('links.Addresses')}
      footer={<Button icon="plus" label={t('address.addTitle')} onPress={openForm} />}
    >
      <QueryView query={query}>
        {addresses =>
          addresses.length === 0 ? (
            <EmptyState
              pictogram="location"
              title={t('address.emptyTitle')}
              message={t('address.emptyMessage')}
            />
          ) : (
            <Card isList>
              {addresses.map(({ id, label, line, pinCode, phone }) => (
                <ListRow
                  key={id}
                  icon="map-marker-outline"
                  title={label}
                  subtitle={`${formatAddress({ line, pinCode })}\n${formatPhoneNumber(phone)}`}
                  onPress={() => openForm(id)}
                />
              ))}
            </Card>
          )
        }
      </QueryView>
    </Page>
  );
};
