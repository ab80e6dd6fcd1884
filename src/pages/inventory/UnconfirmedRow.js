import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { Icon } from '../../widgets/Icon.js';
import { IconButton } from '../../widgets/IconButton.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Row } from '../../widgets/Row.js';

/** A product whose composition may be truncated. Both callbacks get the product's id. */
export const UnconfirmedRow = memo(({ product, isSelected, onToggle, onEdit }) => {
  const { t } = useTranslation('inventory');
  const { id, name, composition } = product;

  return (
    <Card isList tone={isSelected ? 'primary' : undefined}>
      <Row gap="xs">
        <Column fill>
          <ListRow
            role="checkbox"
            aria-checked={isSelected}
            leading={
              <Icon
                name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={26}
                color={isSelected ? 'primary' : 'secondaryText'}
              />
            }
            title={name}
            subtitle={composition}
            trailing={false}
            onPress={() => onToggle(id)}
          />
        </Column>
        <IconButton
          icon="pencil-outline"
          color="secondaryText"
          label={t('confirmation.editLabel', { name })}
          onPress={() => onEdit(id)}
        />
      </Row>
    </Card>
  );
});
