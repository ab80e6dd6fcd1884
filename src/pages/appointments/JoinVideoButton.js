import { canJoinVideoVisit } from '@kushal/domain/video/room.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { VIDEO_ROUTES } from '../../routes/video.js';
import { Button } from '../../widgets/Button.js';

/** Opens the video visit. It renders nothing unless the room is open at `now`. */
export const JoinVideoButton = ({ appointment, now, isCompact, ...props }) => {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  if (!canJoinVideoVisit(appointment, now)) return null;

  return (
    <Button
      icon={isCompact ? undefined : 'video-outline'}
      label={t(isCompact ? 'join' : 'joinVideo')}
      isCompact={isCompact}
      onPress={() =>
        navigation.navigate(VIDEO_ROUTES.VIDEO_VISIT, { appointmentId: appointment.id })
      }
      {...props}
    />
  );
};
