import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';

/** A `ListRow` that is one option of a single choice. */
export const RadioRow = ({ isSelected, ...props }) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    trailing={
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={26}
        color={isSelected ? 'primary' : 'secondaryText'}
      />
    }
    {...props}
  />
);
