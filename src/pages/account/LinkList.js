import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../widgets/Card.js';
import { ListRow } from '../../widgets/ListRow.js';

/** A card of rows that open screens. A link is `{ routeName, icon }`, titled `links.<routeName>`. */
export const LinkList = ({ links, children }) => {
  const { t } = useTranslation('account');
  const navigation = useNavigation();

  return (
    <Card isList>
      {links.map(({ routeName, icon }) => (
        <ListRow
          key={routeName}
          icon={icon}
          title={t(`links.${routeName}`)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
      {children}
    </Card>
  );
};
