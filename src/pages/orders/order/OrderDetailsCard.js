import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAddress } from '../../../utilities/formatAddress.js';
import { BottomSheet } from '../../../widgets/BottomSheet.js';
import { Button } from '../../../widgets/Button.js';
import { Card } from '../../../widgets/Card.js';
import { ListRow } from '../../../widgets/ListRow.js';
import { BillCard } from '../BillCard.js';
import { formatItemNames, formatItemsAndTotal } from '../describeOrder.js';
import { OrderItemsCard } from '../OrderItemsCard.js';
import { PaymentRow } from '../PaymentRow.js';
import { PrescriptionCopy } from '../PrescriptionCopy.js';

/** The order's address, items, payment and prescription. Items and prescription open in sheets. */
export const OrderDetailsCard = ({ order }) => {
  const { t } = useTranslation('orders');
  const [sheetName, setSheetName] = useState(null);
  const { address, items, prescription } = order;
  const closeSheet = () => setSheetName(null);
  const closeButton = <Button variant="outlined" label={t('actions.close')} onPress={closeSheet} />;

  return (
    <>
      <Card isList>
        <ListRow
          icon="map-marker-outline"
          title={address.label}
          subtitle={formatAddress(address)}
        />
        <ListRow
          icon="package-variant-closed"
          title={formatItemsAndTotal(order, t)}
          subtitle={formatItemNames(items)}
          onPress={() => setSheetName('items')}
        />
        <PaymentRow order={order} />
        {prescription && (
          <ListRow
            icon="prescription"
            title={t(
              order.status === 'cancelled'
                ? 'prescription.title'
                : `prescription.statuses.${prescription.status}`
            )}
            subtitle={prescription.title}
            onPress={() => setSheetName('prescription')}
          />
        )}
      </Card>
      <BottomSheet
        isVisible={sheetName === 'items'}
        title={t('order.items')}
        footer={closeButton}
        onClose={closeSheet}
      >
        <OrderItemsCard items={items} />
        <BillCard bill={order} />
      </BottomSheet>
      <BottomSheet
        isVisible={sheetName === 'prescription'}
        title={t('prescription.title')}
        footer={closeButton}
        onClose={closeSheet}
      >
        <PrescriptionCopy prescription={prescription} />
      </BottomSheet>
    </>
  );
};
