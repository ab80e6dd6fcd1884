import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CHAT_ROUTES } from '../../routes/chat.js';
import { Button } from '../../widgets/Button.js';
import { EmptyState } from '../../widgets/EmptyState.js';
import { Page } from '../../widgets/Page.js';

/** Says why there is no call, with the strings `messages.<kind>`, and always offers chat. */
export const VisitMessagePage = ({
  appointment,
  kind,
  values,
  pictogram = 'video',
  onRetry,
  children,
}) => {
  const { t } = useTranslation('video');
  const navigation = useNavigation();

  // Replacing the page releases the camera.
  const openChat = () =>
    navigation.replace(CHAT_ROUTES.CHAT, {
      doctorId: appointment.doctorId,
      patientUserId: appointment.userId,
    });

  return (
    <Page title={t('title')}>
      <EmptyState
        pictogram={pictogram}
        title={t(`messages.${kind}.title`)}
        message={t(`messages.${kind}.message`, values)}
      >
        {children}
        {onRetry && (
          <Button
            variant={children ? 'text' : 'filled'}
            label={t('actions.retry')}
            onPress={onRetry}
          />
        )}
        {Boolean(appointment.userId && appointment.doctorId) && (
          <Button variant="text" icon="chat-outline" label={t('openChat')} onPress={openChat} />
        )}
      </EmptyState>
    </Page>
  );
};
