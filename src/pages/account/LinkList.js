import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../widgets/Card.js';
import { CountBadge } from '../../widgets/CountBadge.js';
import { Icon } from '../../widgets/Icon.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Row } from '../../widgets/Row.js';

/**
 * A card of rows that open screens. A link is `{ routeName, icon, count }`, titled
 * `links.<routeName>`. A positive `count` is shown as a badge.
 */
export const LinkList = ({ links, children }) => {
  const { t } = useTranslation('account');
  const navigation = useNavigation();

  return (
    <Card isList>
      {links.map(({ routeName, icon, count }) => (
        <ListRow
          key={routeName}
          icon={icon}
          title={t(`links.${routeName}`)}
          trailing={
            <Row>
              <CountBadge count={count} maximum={9} />
              <Icon name="chevron-right" color="secondaryText" />
            </Row>
          }
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
      {children}
    </Card>
  );
};
