import { useTranslation } from 'react-i18next';

import { useLinks } from '../../../hooks/useLinks.js';
import { formatAddress } from '../../../utilities/formatAddress.js';
import { formatPhoneNumber } from '../../../utilities/formatPhoneNumber.js';
import { AppText } from '../../../widgets/AppText.js';
import { Button } from '../../../widgets/Button.js';
import { Card } from '../../../widgets/Card.js';
import { Column } from '../../../widgets/Column.js';
import { DispatchTags } from './DispatchTags.js';

export const CustomerCard = ({ order }) => {
  const { t } = useTranslation('orders');
  const { dialNumber } = useLinks();
  const { customerName, address } = order;

  return (
    <Card>
      <DispatchTags order={order} />
      <Column>
        <AppText variant="emphasis">{customerName}</AppText>
        <AppText selectable color="secondaryText">
          {formatAddress(address)}
        </AppText>
      </Column>
      <Button
        isCompact
        variant="outlined"
        icon="phone"
        label={t('dispatch.call', { phone: formatPhoneNumber(address.phone) })}
        onPress={() => dialNumber(address.phone)}
      />
    </Card>
  );
};
