import { FAMILY_RELATIONS, SEXES } from '@kushal/domain/account/constants.js';
import { getKolkataDate } from '@kushal/domain/common/time.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { deleteProfile, saveProfile } from '../../actions/account.js';
import { validateProfileForm } from '../../generated/accountValidators.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { selectProfilesById } from '../../selectors/account.js';
import { ChoiceField } from '../../widgets/form/ChoiceField.js';
import { DateField } from '../../widgets/form/DateField.js';
import { FormField } from '../../widgets/form/FormField.js';
import { FormPage } from '../../widgets/form/FormPage.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';
import { Notice } from '../../widgets/Notice.js';

/** Adds a family profile, or edits the profile `profileId`. */
export const ProfileFormPage = ({ navigation, route }) => {
  const { profileId, relation: presetRelation = null } = route.params ?? {};
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const profile = useSelector(selectProfilesById)[profileId];
  const [today] = useState(() => getKolkataDate(Date.now()));

  const form = useSchemaForm({
    validate: validateProfileForm,
    defaultValues: {
      name: profile?.name ?? '',
      dob: profile?.dob ?? null,
      relation: profile?.relation ?? presetRelation,
      sex: profile?.sex ?? null,
    },
    toData: values => ({ ...values, name: values.name.trim() }),
    checkData: ({ dob }) => ({ dob: dob > today && 'birth_date_in_future' }),
  });
  const { control } = form;
  const relation = useWatch({ control, name: 'relation' });

  const saveAndClose = async data => {
    await dispatch(saveProfile({ ...data, id: profileId }));
    navigation.goBack();
  };

  const deleteAndClose = async () => {
    await dispatch(deleteProfile(profileId));
    navigation.goBack();
  };

  return (
    <FormPage
      title={t(profile ? 'profile.editTitle' : 'profile.addTitle')}
      form={form}
      onSubmit={saveAndClose}
      deletion={
        profile &&
        relation !== 'self' && {
          label: t('profile.delete'),
          title: t('deleteTitle', { name: profile.name }),
          message: t('profile.deleteMessage'),
          onDelete: deleteAndClose,
        }
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      {relation !== 'self' && (
        <FormField
          component={ChoiceField}
          control={control}
          name="relation"
          label={t('profile.relation')}
          options={FAMILY_RELATIONS.map(value => ({ value, label: t(`relations.${value}`) }))}
        />
      )}
      <FormField
        component={DateField}
        control={control}
        name="dob"
        label={t('profile.dob')}
        hint={t('profile.dobHint')}
        maximumDate={today}
        startsWithYear
        isOptional
      />
      <FormField
        component={ChoiceField}
        control={control}
        name="sex"
        label={t('profile.sex')}
        options={SEXES.map(value => ({ value, label: t(`sexes.${value}`) }))}
        isOptional
      />
      {relation === 'child' && (
        <Notice icon="shield-account-outline" message={t('profile.guardianConsent')} />
      )}
    </FormPage>
  );
};
