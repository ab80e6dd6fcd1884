import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useFormatters } from '../../hooks/useFormatters.js';
import { retryRequested, writeDiscarded } from '../../reducers/outbox.js';
import { COLORS, RADII, SPACING, TONES } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { Column } from '../../widgets/Column.js';
import { Icon } from '../../widgets/Icon.js';
import { Row } from '../../widgets/Row.js';
import { RecordAttachment } from './RecordAttachment.js';

const DELIVERY_ICONS = {
  queued: { name: 'clock-outline', color: 'secondaryText' },
  sent: { name: 'check', color: 'secondaryText' },
  read: { name: 'check-all', color: 'info' },
  refused: { name: 'alert-circle-outline', color: 'error' },
};

const RefusalActions = ({ entryId, closedReason }) => {
  const { t } = useTranslation('chat');
  const dispatch = useDispatch();

  return (
    <Column align="flex-end">
      <AppText variant="caption" color="error" align="right">
        {t(closedReason ? `closed.${closedReason}` : 'refusedMessage')}
      </AppText>
      <Row gap="xs" justify="flex-end" wrap>
        <Button
          isCompact
          variant="text"
          label={t('actions.delete')}
          onPress={() => dispatch(writeDiscarded(entryId))}
        />
        {!closedReason && (
          <Button
            isCompact
            variant="text"
            label={t('actions.retry')}
            onPress={() => dispatch(retryRequested(entryId))}
          />
        )}
      </Row>
    </Column>
  );
};

/** A row of `buildMessageRows`: a bubble, under the day's heading when it is the day's first. */
export const MessageRow = memo(
  ({ body, recordId, sentAt, entryId, deliveryState, date, isOwn, doctorId, closedReason }) => {
    const { t } = useTranslation('chat');
    const { formatDay, formatTime } = useFormatters();
    const icon = DELIVERY_ICONS[deliveryState];

    return (
      <Column gap="xs">
        {date && (
          <AppText variant="captionStrong" color="secondaryText" align="center" style={styles.day}>
            {formatDay(date)}
          </AppText>
        )}
        <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
          {recordId && (
            <RecordAttachment
              recordId={recordId}
              doctorId={doctorId}
              isOwn={isOwn}
              isUnsent={Boolean(entryId)}
            />
          )}
          {Boolean(body) && <AppText selectable>{body}</AppText>}
          <Row gap="xs" justify="flex-end" wrap>
            <AppText variant="caption" color="secondaryText">
              {formatTime(sentAt)}
            </AppText>
            {isOwn && (
              <>
                <Icon size={16} {...icon} />
                <AppText variant="caption" color={icon.color}>
                  {t(`delivery.${deliveryState}`)}
                </AppText>
              </>
            )}
          </Row>
        </View>
        {deliveryState === 'refused' && (
          <RefusalActions entryId={entryId} closedReason={closedReason} />
        )}
      </Column>
    );
  }
);

const styles = StyleSheet.create({
  day: { paddingVertical: SPACING.sm },
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderRadius: RADII.card + SPACING.xs,
    borderWidth: 1,
  },
  ownBubble: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: SPACING.xs,
    borderColor: TONES.primary.border,
    backgroundColor: TONES.primary.tint,
  },
  otherBubble: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: SPACING.xs,
    borderColor: COLORS.divider,
    backgroundColor: COLORS.surface,
  },
});
