import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES } from '../../localization/i18n.js';
import { BottomSheet } from '../../widgets/BottomSheet.js';
import { Button } from '../../widgets/Button.js';
import { ListRow } from '../../widgets/ListRow.js';
import { LanguageOptions } from './LanguageOptions.js';

export const LanguageRow = () => {
  const { t, i18n } = useTranslation('account');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <ListRow
        icon="translate"
        title={t('account.language')}
        subtitle={LANGUAGE_NAMES[i18n.language]}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={t('onboarding.chooseLanguage')}
        onClose={closeSheet}
        footer={<Button label={t('actions.done')} onPress={closeSheet} />}
      >
        <LanguageOptions />
      </BottomSheet>
    </>
  );
};
