import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useIsPinCodeServedQuery } from '../../database/account/serviceAreasApi.js';
import { useReplicaQuery } from '../../hooks/useReplicaQuery.js';
import { ACCOUNT_ROUTES } from '../../routes/account.js';
import { ORDER_ROUTES } from '../../routes/orders.js';
import { selectAddresses } from '../../selectors/account.js';
import { formatAddress } from '../../utilities/formatAddress.js';
import { formatPhoneNumber } from '../../utilities/formatPhoneNumber.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { ErrorNotice } from '../../widgets/ErrorNotice.js';
import { Notice } from '../../widgets/Notice.js';
import { Page } from '../../widgets/Page.js';
import { QueryView } from '../../widgets/QueryView.js';
import { RadioRow } from '../../widgets/RadioRow.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { CheckoutActionRow } from './checkout/CheckoutActionRow.js';
import { CheckoutSteps } from './checkout/CheckoutSteps.js';
import { useLastOrder } from './useLastOrder.js';

/** Selects the patient's choice, else an address added here, else the last order's address. */
const useAddressChoice = addresses => {
  const lastOrder = useLastOrder();
  const [choice, setChoice] = useState({});
  const findAddress = addressId => addresses.find(({ id }) => id === addressId);
  const addedAddress = choice.knownIds && addresses.find(({ id }) => !choice.knownIds.includes(id));

  return {
    address: addedAddress ?? findAddress(choice.addressId ?? lastOrder?.addressId) ?? addresses[0],
    selectAddress: addressId => setChoice({ addressId }),
    selectNextAdded: () => setChoice({ ...choice, knownIds: addresses.map(({ id }) => id) }),
  };
};

const AddressFooter = ({ address: { id: addressId, pinCode } }) => {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const { currentData: isServed, isFetching, error, refetch } = useIsPinCodeServedQuery(pinCode);

  const continueToPayment = async () => {
    if (isServed ?? (await refetch()).data)
      navigation.navigate(ORDER_ROUTES.CHECKOUT_PAYMENT, { addressId });
  };

  return (
    <>
      {isServed === false && (
        <Notice
          tone="error"
          icon="map-marker-off-outline"
          title={t('address.notServedTitle')}
          message={t('address.notServedMessage', { pinCode })}
        />
      )}
      <ErrorNotice error={isServed === undefined && !isFetching && error} />
      <CheckoutActionRow
        label={t('address.continue')}
        isDisabled={isServed === false}
        onPress={continueToPayment}
      />
    </>
  );
};

/** The second checkout step. It goes on only with an address in the service area. */
export const CheckoutAddressPage = ({ navigation }) => {
  const { t } = useTranslation('orders');
  const addresses = useSelector(selectAddresses);
  const query = useReplicaQuery('addresses', addresses);
  const { address, selectAddress, selectNextAdded } = useAddressChoice(addresses);
  const pageProps = { title: t('address.title'), toolbar: <CheckoutSteps stepName="address" /> };

  const addAddress = () => {
    selectNextAdded();
    navigation.navigate(ACCOUNT_ROUTES.ADDRESS_FORM);
  };

  if (!address) {
    return (
      <Page {...pageProps}>
        <QueryView query={query} skeleton={<Skeleton count={2} />}>
          {() => (
            <EmptyState
              pictogram="location"
              title={t('address.emptyTitle')}
              message={t('address.emptyMessage')}
              actionLabel={t('address.add')}
              actionIcon="plus"
              onAction={addAddress}
            />
          )}
        </QueryView>
      </Page>
    );
  }

  return (
    <Page {...pageProps} footer={<AddressFooter address={address} />}>
      <Card isList role="radiogroup">
        {addresses.map(option => (
          <RadioRow
            key={option.id}
            icon="map-marker-outline"
            title={option.label}
            subtitle={`${formatAddress(option)}\n${formatPhoneNumber(option.phone)}`}
            isSelected={option.id === address.id}
            onPress={() => selectAddress(option.id)}
          />
        ))}
      </Card>
      <Button variant="outlined" icon="plus" label={t('address.add')} onPress={addAddress} />
    </Page>
  );
};
