import { MAX_PIN_CODES_PER_SAVE } from '@kushal/domain/account/constants.js';
import { parsePinCodeList } from '@kushal/domain/account/parsePinCodeList.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveServiceAreasMutation } from '../../database/account/serviceAreasApi.js';
import { useToast } from '../../hooks/useToast.js';
import { BottomSheet } from '../../widgets/BottomSheet.js';
import { Button } from '../../widgets/Button.js';
import { TextField } from '../../widgets/form/TextField.js';

const LISTED_ENTRY_COUNT = 5;

const findListError = ({ pinCodes, invalidEntries }) => {
  if (invalidEntries.length > 0) {
    return {
      reason: 'invalid_pin_codes',
      details: { entries: invalidEntries.slice(0, LISTED_ENTRY_COUNT).join(', ') },
    };
  }
  if (pinCodes.length > MAX_PIN_CODES_PER_SAVE)
    return { reason: 'too_many_pin_codes', details: { limit: MAX_PIN_CODES_PER_SAVE } };
  return pinCodes.length === 0 ? { reason: 'invalid_pin_code' } : null;
};

/** Adds one pin code or a pasted list. The text stays when the sheet closes without saving. */
export const AddPinCodesSheet = ({ isVisible, onClose }) => {
  const { t } = useTranslation('account');
  const showToast = useToast();
  const [saveServiceAreas] = useSaveServiceAreasMutation();
  const [text, setText] = useState('');
  const [error, setError] = useState(null);

  const addPinCodes = async () => {
    const list = parsePinCodeList(text);
    const listError = findListError(list);
    setError(listError);
    if (listError) return;
    const { changedCount } = await saveServiceAreas({
      pinCodes: list.pinCodes,
      active: true,
    }).unwrap();
    showToast({ message: t('serviceAreas.added', { count: changedCount }) });
    setText('');
    onClose();
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('serviceAreas.add')}
      onClose={onClose}
      footer={<Button label={t('actions.save')} onPress={addPinCodes} />}
    >
      <TextField
        label={t('serviceAreas.pinCodes')}
        hint={t('serviceAreas.hint')}
        value={text}
        onChangeText={setText}
        error={error}
        multiline
      />
    </BottomSheet>
  );
};
