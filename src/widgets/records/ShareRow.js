import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { revokeShare } from '../../actions/records.js';
import { recordsApi } from '../../database/records/recordsApi.js';
import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { useToast } from '../../hooks/useToast.js';
import { SPACING } from '../../styles/tokens.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { Column } from '../Column.js';
import { Icon } from '../Icon.js';
import { RecordSummary } from '../RecordSummary.js';
import { Touchable } from '../Touchable.js';

const RevokeButton = ({ share }) => {
  const { t } = useTranslation('records');
  const dispatch = useDispatch();
  const showToast = useToast();

  const revoke = async () => {
    await dispatch(revokeShare(share));
    showToast({ message: t('sharing.revoked', { name: share.doctorName }) });
  };

  return (
    <Button
      variant="outlined"
      isCompact
      icon="eye-off-outline"
      label={t('sharing.revoke')}
      onPress={revoke}
      style={styles.revokeButton}
    />
  );
};

/** The record of `share`, as a row of `<Card isList>`. Its owner can also revoke the share. */
export const ShareRow = memo(({ share, isOwner, onPress }) => {
  const { t } = useTranslation('records');
  const getErrorMessage = useErrorMessage();
  const { getRecord, getSharedRecord } = recordsApi.endpoints;
  const recordEndpoint = isOwner ? getRecord : getSharedRecord;
  const { currentData: record, error } = recordEndpoint.useQuery(share.recordId);
  const failure = record === null ? { reason: 'not_found' } : error;

  return (
    <Column gap="sm" style={styles.row}>
      <Touchable onPress={() => onPress(share)} style={styles.summary}>
        {record ? (
          <RecordSummary
            record={record}
            trailing={<Icon name="chevron-right" color="secondaryText" />}
          >
            {isOwner && <AppText variant="caption">{share.patient.name}</AppText>}
          </RecordSummary>
        ) : (
          <AppText color="secondaryText">
            {failure ? getErrorMessage(failure) : t('loading')}
          </AppText>
        )}
      </Touchable>
      {isOwner && <RevokeButton share={share} />}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  summary: { justifyContent: 'center', minHeight: 52 },
  revokeButton: { alignSelf: 'flex-end' },
});
