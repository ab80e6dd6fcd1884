import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetSharedRecordQuery } from '../../database/records/recordsApi.js';
import { useWatchShareQuery } from '../../database/records/sharesApi.js';
import { RECORD_ROUTES } from '../../routes/records.js';
import { SPACING } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { Column } from '../../widgets/Column.js';
import { Pictogram } from '../../widgets/Pictogram.js';
import { Row } from '../../widgets/Row.js';
import { Touchable } from '../../widgets/Touchable.js';

/** A record in a message. The message holds only its id, so a revocation also hides its title. */
export const RecordAttachment = ({ recordId, doctorId, isOwn, isUnsent }) => {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { currentData: share } = useWatchShareQuery({ recordId, doctorId });
  const isRevoked = share === null && !isUnsent;
  const { currentData: record } = useGetSharedRecordQuery(recordId, {
    skip: isRevoked || !(share || isOwn),
  });
  const routeName = isOwn ? RECORD_ROUTES.RECORD : RECORD_ROUTES.SHARED_RECORD;

  return (
    <Touchable
      disabled={isRevoked}
      style={styles.attachment}
      onPress={() => navigation.navigate(routeName, { recordId })}
    >
      <Row gap="md">
        <Pictogram name={isRevoked ? 'shield' : 'record'} size={44} />
        <Column style={styles.text}>
          <AppText variant="strong">
            {(!isRevoked && record?.title) || t('attachment.title')}
          </AppText>
          <AppText variant="caption" color={isRevoked ? 'secondaryText' : 'primary'}>
            {t(isRevoked ? 'attachment.revoked' : 'attachment.open')}
          </AppText>
        </Column>
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  attachment: { paddingVertical: SPACING.xs },
  text: { flexShrink: 1 },
});
