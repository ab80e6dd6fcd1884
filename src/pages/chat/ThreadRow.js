import { getKolkataDate } from '@kushal/domain/common/time.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters.js';
import { CHAT_ROUTES } from '../../routes/chat.js';
import { COLORS } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { Avatar } from '../../widgets/Avatar.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { CountBadge } from '../../widgets/CountBadge.js';
import { Row } from '../../widgets/Row.js';

const getPreview = ({ lastMessage, blockedBy }, side, t) => {
  if (blockedBy[side]) return t('closed.blockedBySelf');
  const text = lastMessage.preview || t('attachment.title');
  return lastMessage.side === side ? t('threads.ownPreview', { text }) : text;
};

export const ThreadRow = memo(({ thread, side }) => {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { formatDay, formatTime } = useFormatters();
  const { patientUserId, doctorId, lastMessageAt } = thread;
  const name = side === 'patient' ? thread.doctorName : thread.patient.name;
  const unreadCount = thread.unreadCounts[side];
  const date = getKolkataDate(lastMessageAt);

  return (
    <Card onPress={() => navigation.navigate(CHAT_ROUTES.CHAT, { patientUserId, doctorId })}>
      <Row gap="md">
        <Avatar name={name} size={48} />
        <Column fill>
          <Row gap="xs" justify="space-between" wrap>
            <AppText variant="strong" style={styles.name}>
              {side === 'patient' ? t('doctorName', { name }) : name}
            </AppText>
            <AppText variant="caption" color={unreadCount > 0 ? 'primary' : 'secondaryText'}>
              {date === getKolkataDate(Date.now()) ? formatTime(lastMessageAt) : formatDay(date)}
            </AppText>
          </Row>
          <Row>
            <AppText
              variant="caption"
              color={unreadCount > 0 ? 'text' : 'secondaryText'}
              numberOfLines={2}
              style={styles.preview}
            >
              {getPreview(thread, side, t)}
            </AppText>
            {unreadCount > 0 && (
              <View role="status" aria-label={t('threads.unread', { count: unreadCount })}>
                <CountBadge count={unreadCount} style={styles.badge} />
              </View>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  preview: { flex: 1 },
  badge: { backgroundColor: COLORS.primary },
});
