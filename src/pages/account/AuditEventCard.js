import { formatPaise } from '@kushal/domain/common/money.js';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters.js';
import { NAMESPACES } from '../../localization/i18n.js';
import { SPACING } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { Icon } from '../../widgets/Icon.js';
import { ListRow } from '../../widgets/ListRow.js';

const formatValue = (fieldName, value) => {
  if (value === null || value === undefined) return '–';
  if (fieldName.endsWith('Paise')) return formatPaise(value);
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
};

/** Who did what. A press shows each field's value before and after. */
export const AuditEventCard = memo(({ event }) => {
  const { t } = useTranslation('account');
  const { formatDateTime } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const { action, actorContact, createdAt, targetPath, before, after } = event;

  return (
    <Card isList>
      <ListRow
        title={t(`audit.${action}`, { ns: NAMESPACES, defaultValue: action })}
        subtitle={`${actorContact ?? t('auditLog.unknownActor')}\n${formatDateTime(createdAt)}`}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondaryText" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Column gap="sm" style={styles.details}>
          <AppText variant="caption" color="secondaryText">
            {targetPath}
          </AppText>
          {Object.keys({ ...before, ...after }).map(name => (
            <Column key={name}>
              <AppText variant="captionStrong">{name}</AppText>
              <AppText variant="caption">
                {t('auditLog.change', {
                  before: formatValue(name, before?.[name]),
                  after: formatValue(name, after?.[name]),
                })}
              </AppText>
            </Column>
          ))}
        </Column>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  details: { paddingVertical: SPACING.md },
});
