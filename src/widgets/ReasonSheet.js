import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText.js';
import { BottomSheet } from './BottomSheet.js';
import { Button } from './Button.js';
import { TextField } from './form/TextField.js';

const MAX_REASON_LENGTH = 300;

/**
 * Asks for a reason before a destructive action, and passes it to `onConfirm` trimmed. It closes
 * after `onConfirm` succeeds. Mount it only while it is open.
 */
export const ReasonSheet = ({ title, message, confirmLabel, isOptional, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isMissing = !isOptional && text.trim() === '';

  const confirmAndClose = async () => {
    setWasSubmitted(true);
    if (isMissing) return;
    await onConfirm(text.trim());
    onClose();
  };

  const footer = (
    <>
      <Button tone="error" label={confirmLabel} onPress={confirmAndClose} />
      <Button variant="text" label={t('actions.notNow')} onPress={onClose} />
    </>
  );

  return (
    <BottomSheet isVisible title={title} footer={footer} onClose={onClose}>
      {Boolean(message) && <AppText color="secondaryText">{message}</AppText>}
      <TextField
        label={t('doctors:reasonLabel')}
        value={text}
        onChangeText={setText}
        error={wasSubmitted && isMissing ? { reason: 'field_required' } : undefined}
        isOptional={isOptional}
        maxLength={MAX_REASON_LENGTH}
        multiline
      />
    </BottomSheet>
  );
};
