import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Column } from './Column.js';
import { Row } from './Row.js';

export const SectionHeader = ({ title, subtitle, actionLabel, onAction }) => (
  <Row>
    <Column fill>
      <AppText variant="subheading">{title}</AppText>
      {Boolean(subtitle) && (
        <AppText variant="caption" color="secondaryText">
          {subtitle}
        </AppText>
      )}
    </Column>
    {onAction && <Button variant="text" isCompact label={actionLabel} onPress={onAction} />}
  </Row>
);
