import { useTranslation } from 'react-i18next';

import { AppText } from './AppText.js';
import { BottomSheet } from './BottomSheet.js';
import { Button } from './Button.js';

/** Asks before an action. It closes after `onConfirm` succeeds, and stays open when it rejects. */
export const ConfirmSheet = ({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) => {
  const { t } = useTranslation();

  const confirmAndClose = async () => {
    await onConfirm();
    onClose();
  };

  return (
    <BottomSheet
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            tone={isDestructive ? 'error' : 'primary'}
            onPress={confirmAndClose}
          />
          <Button variant="text" label={cancelLabel ?? t('actions.notNow')} onPress={onClose} />
        </>
      }
      {...sheetProps}
    >
      {Boolean(message) && <AppText color="secondaryText">{message}</AppText>}
      {children}
    </BottomSheet>
  );
};
