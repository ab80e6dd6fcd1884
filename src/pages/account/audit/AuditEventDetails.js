import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../styles/tokens.js';
import { AppText } from '../../../widgets/AppText.js';
import { Button } from '../../../widgets/Button.js';
import { Column } from '../../../widgets/Column.js';
import { getAuditTargetRoute, listAuditChanges } from './describeAuditEvent.js';

const formatChange = ({ before, after }, t) =>
  before === null ? after : t('auditLog.change', { before, after: after ?? t('auditLog.removed') });

/** The changed fields of `event`, and a link to its document or else the document's id. */
export const AuditEventDetails = ({ event }) => {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const route = getAuditTargetRoute(event.targetPath);
  const [, documentId] = event.targetPath.split('/');

  return (
    <Column gap="md" style={styles.details}>
      {listAuditChanges(event, t).map(change => (
        <Column key={change.name} accessible>
          <AppText variant="caption" color="secondaryText">
            {change.label}
          </AppText>
          <AppText>{formatChange(change, t)}</AppText>
        </Column>
      ))}
      {route && (
        <Button
          variant="outlined"
          isCompact
          label={t('auditLog.openTarget')}
          onPress={() => navigation.navigate(route.name, route.params)}
        />
      )}
      {!route && documentId && (
        <AppText variant="caption" color="secondaryText" selectable>
          {t('auditLog.reference', { id: documentId })}
        </AppText>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({ details: { paddingVertical: SPACING.md } });
