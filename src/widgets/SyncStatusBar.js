import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { storageFailureDismissed } from '../reducers/runtime.js';
import {
  selectIsOutboxStalled,
  selectPendingEntries,
  selectRefusedEntries,
} from '../selectors/outbox.js';
import {
  selectHasStorageFailed,
  selectIsDisconnected,
  selectIsOnline,
} from '../selectors/runtime.js';
import { COLORS, SPACING } from '../styles/tokens.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { SyncSheet } from './SyncSheet.js';
import { Touchable } from './Touchable.js';

/** A write that is sent at once is not worth a message, so only a delayed one is counted. */
const selectDelayedCount = state =>
  selectIsOutboxStalled(state) || selectIsDisconnected(state)
    ? selectPendingEntries(state).length
    : 0;

/** A dark bar that appears when the phone is offline or a change has not reached the server. */
export const SyncStatusBar = ({ offlineMessage }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isDisconnected = useSelector(selectIsDisconnected);
  const hasStorageFailed = useSelector(selectHasStorageFailed);
  const delayedCount = useSelector(selectDelayedCount);
  const refusedCount = useSelector(state => selectRefusedEntries(state).length);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const message = [
    !isOnline && (offlineMessage ?? t('sync.offline')),
    isOnline && isDisconnected && t('sync.disconnected'),
    delayedCount > 0 && t('sync.pending', { count: delayedCount }),
    refusedCount > 0 && t('sync.refused', { count: refusedCount }),
    hasStorageFailed && t('sync.storageFull'),
  ]
    .filter(Boolean)
    .join(' ');

  const closeSheet = () => {
    setIsSheetOpen(false);
    dispatch(storageFailureDismissed());
  };

  return (
    <>
      {message !== '' && (
        <Touchable
          aria-live="polite"
          hitSlop={SPACING.xs}
          onPress={() => setIsSheetOpen(true)}
          style={styles.bar}
        >
          <Icon name={isOnline ? 'cloud-alert' : 'cloud-off-outline'} size={20} color="surface" />
          <AppText
            variant="caption"
            color="surface"
            maxFontSizeMultiplier={1.4}
            style={styles.message}
          >
            {message}
          </AppText>
          {delayedCount + refusedCount > 0 && <Icon name="chevron-right" color="surface" />}
        </Touchable>
      )}
      {isSheetOpen && <SyncSheet onClose={closeSheet} />}
    </>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 40,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    backgroundColor: COLORS.text,
  },
  message: { flex: 1 },
});
