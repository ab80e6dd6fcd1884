import { useTranslation } from 'react-i18next';

import { useSetThreadBlockedMutation } from '../../database/chat/chatApi.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';

/** Replaces the composer when no message can be sent. */
export const ClosedChatNotice = ({ participants, closedReason }) => {
  const { t } = useTranslation('chat');
  const [setThreadBlocked] = useSetThreadBlockedMutation();

  return (
    <>
      <AppText color="secondaryText" align="center">
        {t(`closed.${closedReason}`)}
      </AppText>
      {closedReason === 'blockedBySelf' && (
        <Button
          variant="outlined"
          label={t('block.undo')}
          onPress={() => setThreadBlocked({ ...participants, isBlocked: false }).unwrap()}
        />
      )}
    </>
  );
};
