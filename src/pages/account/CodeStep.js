import { RESEND_DELAY_MS, SIGN_IN_CODE_LENGTH } from '@kushal/domain/account/constants.js';
import { compactNumber } from '@kushal/domain/common/normalize.js';
import { SECOND_MS } from '@kushal/domain/common/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRequestSignInCodeMutation } from '../../database/account/signInApi.js';
import { useNow } from '../../hooks/useNow.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { TextField } from '../../widgets/form/TextField.js';
import { Page } from '../../widgets/Page.js';
import { formatPhoneNumber } from '../../utilities/formatPhoneNumber.js';

const CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);

/** Asks for the code sent to `identifier`. `onSubmit(code)` resolves to a mutation's result. */
export const CodeStep = ({ identifier, onSubmit, isFinishing, onBack }) => {
  const { t, i18n } = useTranslation('account');
  const [requestCode] = useRequestSignInCodeMutation();
  const [text, setText] = useState('');
  const [error, setError] = useState(null);
  const [sentAt, setSentAt] = useState(Date.now);
  const now = useNow(SECOND_MS);
  const resendSeconds = Math.ceil((sentAt + RESEND_DELAY_MS - Math.max(now, sentAt)) / SECOND_MS);

  const submitCode = async () => {
    const code = compactNumber(text);
    const result = CODE_PATTERN.test(code)
      ? await onSubmit(code)
      : { error: { reason: 'invalid_code' } };
    setError(result.error);
  };

  const resendCode = async () => {
    await requestCode({ identifier, language: i18n.language }).unwrap();
    setSentAt(Date.now());
    setText('');
    setError(null);
  };

  const buttonLabel = error?.reason === 'unreachable' ? 'actions.retry' : 'actions.continue';

  return (
    <Page
      title={t('signIn.codeTitle')}
      onBack={onBack}
      footer={<Button label={t(buttonLabel)} isLoading={isFinishing} onPress={submitCode} />}
    >
      <AppText>{t('signIn.codeSent', { identifier: formatPhoneNumber(identifier) })}</AppText>
      <TextField
        label={t('signIn.codeLabel')}
        value={text}
        onChangeText={setText}
        error={error}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        inputStyle={styles.codeInput}
      />
      <Button
        variant="text"
        label={
          resendSeconds > 0 ? t('signIn.resendIn', { seconds: resendSeconds }) : t('signIn.resend')
        }
        isDisabled={resendSeconds > 0}
        onPress={resendCode}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  codeInput: { fontSize: 28, letterSpacing: 10, textAlign: 'center' },
});
