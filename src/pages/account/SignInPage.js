import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useSignInWithCodeMutation } from '../../database/account/signInApi.js';
import { selectIsAuthenticated, selectIsConsentPending } from '../../selectors/session.js';
import { CodeVerification } from './CodeVerification.js';
import { ConsentStep } from './ConsentStep.js';
import { IntroductionCard } from './IntroductionCard.js';

/** Signs a guest in. `AccountGate` replaces it with the requested screen afterwards. */
export const SignInPage = () => {
  const { t, i18n } = useTranslation('account');
  const isConsentPending = useSelector(selectIsConsentPending);
  const isAuthenticated = useSelector(selectIsAuthenticated);
  const [signInWithCode] = useSignInWithCodeMutation();

  if (isConsentPending) return <ConsentStep />;
  return (
    <CodeVerification
      title={t('actions.signIn')}
      introduction={<IntroductionCard pictogram="shield" message={t('signIn.introduction')} />}
      isFinishing={isAuthenticated}
      onSubmit={data => signInWithCode({ ...data, language: i18n.language })}
    />
  );
};
