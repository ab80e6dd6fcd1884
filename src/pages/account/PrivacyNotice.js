import { useTranslation } from 'react-i18next';

import { Card } from '../../widgets/Card.js';
import { ListRow } from '../../widgets/ListRow.js';

const ICONS_BY_TOPIC = {
  collection: 'folder-heart-outline',
  sharing: 'eye-outline',
  advertising: 'bullhorn-outline',
  control: 'account-cog-outline',
};

export const PrivacyNotice = () => {
  const { t } = useTranslation('account');

  return (
    <Card isList>
      {Object.entries(ICONS_BY_TOPIC).map(([topic, icon]) => (
        <ListRow
          key={topic}
          icon={icon}
          title={t(`privacy.${topic}.title`)}
          subtitle={t(`privacy.${topic}.text`)}
        />
      ))}
    </Card>
  );
};
