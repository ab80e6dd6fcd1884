import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { attachPrescription } from '../../actions/cart.js';
import { placeOrder } from '../../actions/checkout.js';
import { ORDER_ROUTES } from '../../routes/orders.js';
import { selectAddressesById } from '../../selectors/account.js';
import { selectCartBill, selectCartLines } from '../../selectors/cart.js';
import { formatAddress } from '../../utilities/formatAddress.js';
import { Card } from '../../widgets/Card.js';
import { ErrorNotice } from '../../widgets/ErrorNotice.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Page } from '../../widgets/Page.js';
import { RadioRow } from '../../widgets/RadioRow.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { BillCard } from './BillCard.js';
import { CheckoutActionRow } from './checkout/CheckoutActionRow.js';
import { CheckoutSteps } from './checkout/CheckoutSteps.js';
import { useFinishCheckout } from './checkout/useFinishCheckout.js';
import { formatItemNames, formatItemsAndTotal, PAY_METHOD_ICONS } from './describeOrder.js';
import { useLastOrder } from './useLastOrder.js';

const PAY_METHODS = ['cod', 'online'];

/** The patient resolves these refusals in the cart. */
const CART_REASONS = [
  'items_unavailable',
  'total_changed',
  'prescription_required',
  'prescription_not_found',
];

/** The last checkout step, which places the order. */
export const CheckoutPaymentPage = ({
  navigation,
  route: {
    params: { addressId },
  },
}) => {
  const { t } = useTranslation('orders');
  const dispatch = useDispatch();
  const finishCheckout = useFinishCheckout();
  const lastOrder = useLastOrder();
  const address = useSelector(selectAddressesById)[addressId];
  const products = useSelector(selectCartLines).map(({ product }) => product);
  const bill = useSelector(selectCartBill);
  const [payMethod, setPayMethod] = useState(lastOrder?.payMethod ?? 'cod');
  const [error, setError] = useState(null);

  const handleFailure = ({ reason, details }) => {
    if (reason === 'prescription_not_found') dispatch(attachPrescription(null));
    if (CART_REASONS.includes(reason))
      navigation.popTo(ORDER_ROUTES.CART, { refusalReason: reason });
    else setError({ reason: reason === 'unreachable' ? 'order_unconfirmed' : reason, details });
  };

  const submitOrder = () => {
    setError(null);
    return dispatch(placeOrder({ addressId, payMethod })).then(finishCheckout, handleFailure);
  };

  const footer = (
    <>
      <ErrorNotice error={error} />
      <CheckoutActionRow label={t('payment.placeOrder')} onPress={submitOrder} />
    </>
  );

  return (
    <Page title={t('payment.title')} toolbar={<CheckoutSteps stepName="payment" />} footer={footer}>
      <SectionHeader title={t('payment.question')} />
      <Card isList role="radiogroup">
        {PAY_METHODS.map(method => (
          <RadioRow
            key={method}
            icon={PAY_METHOD_ICONS[method]}
            title={t(`payment.methods.${method}`)}
            subtitle={t(`payment.hints.${method}`)}
            isSelected={method === payMethod}
            onPress={() => setPayMethod(method)}
          />
        ))}
      </Card>
      <Card isList>
        {address && (
          <ListRow
            icon="map-marker-outline"
            title={address.label}
            subtitle={formatAddress(address)}
          />
        )}
        <ListRow
          icon="package-variant-closed"
          title={formatItemsAndTotal({ ...bill, items: products }, t)}
          subtitle={formatItemNames(products)}
        />
      </Card>
      <BillCard bill={bill} />
    </Page>
  );
};
