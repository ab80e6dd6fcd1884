import { formatPaise } from '@kushal/domain/common/money.js';
import { buildUpiLink, IOS_UPI_APPS } from '@kushal/domain/orders/upi.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useFormatters } from '../../../hooks/useFormatters.js';
import { useServices } from '../../../hooks/useServices.js';
import { AppText } from '../../../widgets/AppText.js';
import { Button } from '../../../widgets/Button.js';
import { Card } from '../../../widgets/Card.js';
import { Column } from '../../../widgets/Column.js';
import { Notice } from '../../../widgets/Notice.js';
import { QrCode } from './QrCode.js';

/** Opens a UPI app or shows the QR code. Neither tells the app whether the patient paid. */
export const UpiOptionsCard = ({ order }) => {
  const { t } = useTranslation('orders');
  const { linking } = useServices();
  const { formatTime } = useFormatters();
  const [wasAppOpened, setWasAppOpened] = useState(null);
  const [isQrRequested, setIsQrRequested] = useState(false);
  const { payeeName, payeeAddress } = order.payee;

  const openApp = async baseUrl =>
    setWasAppOpened(await linking.openUrl(buildUpiLink(order, baseUrl)));

  return (
    <Card>
      <Column>
        <AppText variant="heading">
          {t('upi.payStep', { amount: formatPaise(order.totalPaise), name: payeeName })}
        </AppText>
        <AppText variant="caption" color="warning">
          {t('upi.deadline', { time: formatTime(order.paymentDueAt) })}
        </AppText>
      </Column>
      {wasAppOpened === true && <Notice tone="warning" message={t('upi.stillUnpaid')} />}
      {wasAppOpened === false && <Notice tone="warning" message={t('upi.noApp')} />}
      {Platform.OS === 'ios' ? (
        IOS_UPI_APPS.map(({ name, baseUrl }) => (
          <Button key={name} variant="outlined" label={name} onPress={() => openApp(baseUrl)} />
        ))
      ) : (
        <Button
          icon="open-in-new"
          variant={wasAppOpened ? 'outlined' : 'filled'}
          label={t(wasAppOpened ? 'upi.openAppAgain' : 'upi.openApp')}
          onPress={() => openApp()}
        />
      )}
      {isQrRequested || wasAppOpened === false ? (
        <Column>
          <QrCode text={buildUpiLink(order)} label={t('upi.qrLabel')} />
          <AppText selectable variant="caption" color="secondaryText" align="center">
            {t('upi.qrHint', { address: payeeAddress })}
          </AppText>
        </Column>
      ) : (
        <Button
          variant="text"
          icon="qrcode"
          label={t('upi.showQr')}
          onPress={() => setIsQrRequested(true)}
        />
      )}
    </Card>
  );
};
