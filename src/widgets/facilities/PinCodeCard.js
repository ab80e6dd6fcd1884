import { findPinCodeArea } from '@kushal/domain/account/pinCodes.js';
import { normalizePinCode } from '@kushal/domain/common/normalize.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { selectPosition } from '../../selectors/facilities.js';
import { SPACING } from '../../styles/tokens.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { Card } from '../Card.js';
import { InputBox } from '../InputBox.js';
import { Row } from '../Row.js';
import { LocalitySheet } from './LocalitySheet.js';

/** Asks for a pin code while the device has no position. `locator` is from `useLocateUser`. */
export const PinCodeCard = ({ locator: { error, isLocating, chooseArea, locateDevice } }) => {
  const { t } = useTranslation('facilities');
  const getErrorMessage = useErrorMessage();
  const position = useSelector(selectPosition);
  const [text, setText] = useState(position?.pinCode ?? '');
  const [inputError, setInputError] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const submitPinCode = pinCodeText => {
    const pinCode = normalizePinCode(pinCodeText);
    const area = findPinCodeArea(pinCode);
    if (area) {
      Keyboard.dismiss();
      chooseArea(area);
    } else {
      setInputError({ reason: pinCode ? 'pin_code_not_bundled' : 'invalid_pin_code' });
    }
  };

  const changeText = nextText => {
    setText(nextText);
    setInputError(null);
    if (normalizePinCode(nextText)) submitPinCode(nextText);
  };

  return (
    <Card tone="warning" style={styles.card}>
      <AppText variant="captionStrong" aria-live="polite">
        {error && !isLocating ? getErrorMessage(error) : t('position.locating')}
      </AppText>
      <Row wrap align="stretch">
        <InputBox
          aria-label={t('position.pinCode')}
          placeholder={t('position.pinCode')}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={() => submitPinCode(text)}
          inputMode="numeric"
          autoComplete="postal-code"
          maxLength={7}
          selectTextOnFocus
          hasError={Boolean(inputError)}
          style={styles.input}
        />
        <Button fill label={t('position.showNearest')} onPress={() => submitPinCode(text)} />
      </Row>
      {inputError && (
        <AppText variant="caption" color="error" role="alert">
          {getErrorMessage(inputError)}
        </AppText>
      )}
      <Row wrap justify="space-between">
        <Button
          variant="text"
          isCompact
          icon="format-list-bulleted"
          label={t('position.chooseLocality')}
          onPress={() => setIsSheetOpen(true)}
        />
        {!isLocating && (
          <Button
            variant="text"
            isCompact
            icon="crosshairs-gps"
            label={t('position.useDevice')}
            onPress={locateDevice}
          />
        )}
      </Row>
      {isSheetOpen && <LocalitySheet onSelect={chooseArea} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  input: { flex: 1, minWidth: 110 },
});
