import { normalizeEmail, normalizePhoneNumber } from '@kushal/domain/common/normalize.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useGetSignInOptionsQuery,
  useRequestSignInCodeMutation,
} from '../../database/account/signInApi.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { ErrorNotice } from '../../widgets/ErrorNotice.js';
import { TextField } from '../../widgets/form/TextField.js';
import { Page } from '../../widgets/Page.js';
import { SegmentedControl } from '../../widgets/SegmentedControl.js';

const METHODS = {
  phone: {
    icon: 'cellphone',
    normalize: normalizePhoneNumber,
    invalidReason: 'invalid_mobile',
    inputProps: { inputMode: 'tel', autoComplete: 'tel' },
  },
  email: {
    icon: 'email-outline',
    normalize: normalizeEmail,
    invalidReason: 'invalid_email',
    inputProps: {
      inputMode: 'email',
      autoComplete: 'email',
      autoCapitalize: 'none',
      autoCorrect: false,
    },
  },
};

/** Asks for a mobile number or an e-mail address, and sends a code to it. */
export const IdentifierStep = ({
  title,
  introduction,
  fixedMethod,
  initialIdentifier,
  onCodeSent,
}) => {
  const { t, i18n } = useTranslation('account');
  const isSmsEnabled = useGetSignInOptionsQuery().data?.isSmsEnabled ?? true;
  const [requestCode, { error: requestError }] = useRequestSignInCodeMutation();
  const [chosenMethod, setChosenMethod] = useState(
    initialIdentifier?.includes('@') ? 'email' : 'phone'
  );
  const [textByMethod, setTextByMethod] = useState({ [chosenMethod]: initialIdentifier });
  const [fieldError, setFieldError] = useState(null);

  const method = fixedMethod ?? (isSmsEnabled ? chosenMethod : 'email');
  const { normalize, invalidReason, inputProps } = METHODS[method];

  const chooseMethod = nextMethod => {
    setChosenMethod(nextMethod);
    setFieldError(null);
  };

  const sendCode = async () => {
    const identifier = normalize(textByMethod[method]);
    setFieldError(identifier ? null : { reason: invalidReason });
    if (!identifier) return;
    const { error } = await requestCode({ identifier, language: i18n.language });
    // A code that was sent a moment ago is still valid.
    if (!error || error.reason === 'resend_too_soon') onCodeSent(identifier);
    else if (error.reason === 'sms_unavailable') chooseMethod('email');
  };

  const buttonLabel = requestError?.reason === 'unreachable' ? 'actions.retry' : 'signIn.sendCode';

  return (
    <Page
      title={title}
      footer={
        <>
          <ErrorNotice error={requestError} />
          <Button label={t(buttonLabel)} onPress={sendCode} />
        </>
      }
    >
      {introduction}
      {isSmsEnabled && !fixedMethod && (
        <SegmentedControl
          options={Object.entries(METHODS).map(([value, { icon }]) => ({
            value,
            icon,
            label: t(`signIn.methods.${value}`),
          }))}
          value={method}
          onChange={chooseMethod}
        />
      )}
      <TextField
        key={method}
        label={t(`signIn.labels.${method}`)}
        value={textByMethod[method] ?? ''}
        onChangeText={text => setTextByMethod({ ...textByMethod, [method]: text })}
        error={fieldError}
        {...inputProps}
      />
      <AppText variant="caption" color="secondaryText">
        {t('signIn.codeHint')}
      </AppText>
    </Page>
  );
};
