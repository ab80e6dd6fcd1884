import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useErrorMessage } from '../hooks/useErrorMessage.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { retryRequested, writeDiscarded } from '../reducers/outbox.js';
import {
  selectLastOutboxSuccess,
  selectPendingEntries,
  selectRefusedEntries,
} from '../selectors/outbox.js';
import { AppText } from './AppText.js';
import { BottomSheet } from './BottomSheet.js';
import { Button } from './Button.js';
import { Notice } from './Notice.js';
import { Row } from './Row.js';

/** The outbox in detail: the pending count, the last success, and each refused write. */
export const SyncSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const getErrorMessage = useErrorMessage();
  const { formatDateTime } = useFormatters();
  const pendingCount = useSelector(selectPendingEntries).length;
  const refusedEntries = useSelector(selectRefusedEntries);
  const lastSuccessAt = useSelector(selectLastOutboxSuccess);

  return (
    <BottomSheet isVisible title={t('sync.title')} onClose={onClose}>
      {pendingCount > 0 && <AppText>{t('sync.pending', { count: pendingCount })}</AppText>}
      {pendingCount + refusedEntries.length === 0 && <AppText>{t('sync.upToDate')}</AppText>}
      {lastSuccessAt && (
        <AppText variant="caption" color="secondaryText">
          {t('sync.lastSuccess', { time: formatDateTime(lastSuccessAt) })}
        </AppText>
      )}
      {refusedEntries.map(({ id, collectionName, refusalReason }) => (
        <Notice
          key={id}
          tone="error"
          title={t(`sync.collections.${collectionName}`)}
          message={getErrorMessage({ reason: refusalReason })}
        >
          <Row>
            <Button
              fill
              isCompact
              variant="outlined"
              label={t('actions.remove')}
              onPress={() => dispatch(writeDiscarded(id))}
            />
            <Button
              fill
              isCompact
              label={t('actions.retry')}
              onPress={() => dispatch(retryRequested(id))}
            />
          </Row>
        </Notice>
      ))}
      {pendingCount > 0 && (
        <Button
          icon="refresh"
          label={t('actions.retry')}
          onPress={() => dispatch(retryRequested())}
        />
      )}
    </BottomSheet>
  );
};
