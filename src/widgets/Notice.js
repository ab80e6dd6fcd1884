import { AppText } from './AppText.js';
import { Card } from './Card.js';
import { Column } from './Column.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';

const DEFAULT_ICONS = {
  primary: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** A tinted message. Its children, usually buttons, follow the text. */
export const Notice = ({ tone = 'info', icon = DEFAULT_ICONS[tone], title, message, children }) => (
  <Card tone={tone} role={tone === 'error' ? 'alert' : undefined} aria-live="polite">
    <Row gap="md" align="flex-start">
      <Icon name={icon} color={tone} />
      <Column fill>
        {Boolean(title) && <AppText variant="strong">{title}</AppText>}
        {Boolean(message) && (
          <AppText variant="caption" color={tone}>
            {message}
          </AppText>
        )}
      </Column>
    </Row>
    {children}
  </Card>
);
