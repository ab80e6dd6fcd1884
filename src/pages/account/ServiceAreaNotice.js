import { findPinCodeArea } from '@kushal/domain/account/pinCodes.js';
import { useTranslation } from 'react-i18next';

import { useIsPinCodeServedQuery } from '../../database/account/serviceAreasApi.js';
import { Notice } from '../../widgets/Notice.js';
import { Skeleton } from '../../widgets/Skeleton.js';

/** Says whether orders are delivered to `pinCode`. */
export const ServiceAreaNotice = ({ pinCode }) => {
  const { t } = useTranslation('account');
  const { currentData: isServed, error } = useIsPinCodeServedQuery(pinCode);
  const areaName = [findPinCodeArea(pinCode)?.locality, pinCode].filter(Boolean).join(' ');

  if (isServed) return <Notice tone="success" title={areaName} message={t('area.served')} />;
  if (isServed === false)
    return (
      <Notice
        tone="warning"
        title={t('area.unservedTitle')}
        message={t('area.unserved', { areaName })}
      />
    );
  if (error) return <Notice title={areaName} message={t('area.unchecked')} />;
  return <Skeleton count={1} leading="none" />;
};
