import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters.js';
import { NAMESPACES } from '../../../localization/i18n.js';
import { Card } from '../../../widgets/Card.js';
import { Icon } from '../../../widgets/Icon.js';
import { ListRow } from '../../../widgets/ListRow.js';
import { AuditEventDetails } from './AuditEventDetails.js';

/** Who did what. A press shows each field's value before and after. */
export const AuditEventCard = memo(({ event }) => {
  const { t } = useTranslation('account');
  const { formatDateTime } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const { action, actorContact, createdAt } = event;

  return (
    <Card isList>
      <ListRow
        title={t(`audit.${action}`, { ns: NAMESPACES, defaultValue: action })}
        subtitle={`${actorContact ?? t('auditLog.unknownActor')}\n${formatDateTime(createdAt)}`}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondaryText" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <AuditEventDetails event={event} />}
    </Card>
  );
});
