import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useFormatters } from '../../hooks/useFormatters.js';
import { describeNotification } from '../../localization/describeNotification.js';
import { routeRequested } from '../../reducers/runtime.js';
import { Card } from '../../widgets/Card.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Pictogram } from '../../widgets/Pictogram.js';
import { Tag } from '../../widgets/Tag.js';

const PICTOGRAMS_BY_AREA = {
  appointments: 'calendar',
  chat: 'chat',
  diagnostics: 'labFlask',
  doctors: 'stethoscope',
  orders: 'parcel',
  prescriptions: 'record',
};

export const NotificationCard = memo(({ notification, isNew }) => {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { formatDateTime } = useFormatters();

  return (
    <Card isList>
      <ListRow
        leading={
          <Pictogram
            name={PICTOGRAMS_BY_AREA[notification.area] ?? 'bell'}
            size={44}
            tone="primary"
          />
        }
        title={describeNotification(t, notification)}
        subtitle={formatDateTime(notification.createdAt)}
        trailing={isNew ? <Tag tone="primary" label={t('inbox.new')} /> : undefined}
        onPress={() => dispatch(routeRequested(notification.route))}
      />
    </Card>
  );
});
