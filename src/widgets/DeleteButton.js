import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button.js';
import { ConfirmSheet } from './ConfirmSheet.js';

/** A destructive button that asks `title` and `message` before it calls `onDelete`. */
export const DeleteButton = ({ label, variant = 'text', title, message, onDelete }) => {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant={variant}
        tone="error"
        icon="trash-can-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={title}
        message={message}
        confirmLabel={t('actions.delete')}
        onConfirm={onDelete}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};
