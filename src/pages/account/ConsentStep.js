import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { signOutUser } from '../../authentication/signOutUser.js';
import { useCompleteSignUpMutation } from '../../database/account/signInApi.js';
import { validateSignUpForm } from '../../generated/accountValidators.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { Button } from '../../widgets/Button.js';
import { FormPage } from '../../widgets/form/FormPage.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { PrivacyNotice } from './PrivacyNotice.js';

/** The last step of a first sign-in: the user's name, and consent to the privacy notice. */
export const ConsentStep = () => {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const [completeSignUp] = useCompleteSignUpMutation();
  const form = useSchemaForm({
    validate: validateSignUpForm,
    defaultValues: { name: '' },
    toData: ({ name }) => ({ name: name.trim() }),
  });

  return (
    <FormPage
      title={t('consent.title')}
      form={form}
      submitLabel={t('consent.agree')}
      onSubmit={data => completeSignUp(data).unwrap()}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('consent.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <SectionHeader title={t('privacy.title')} />
      <PrivacyNotice />
      <Button variant="text" label={t('actions.notNow')} onPress={() => dispatch(signOutUser())} />
    </FormPage>
  );
};
