import { profileFormSchema } from '@kushal/domain/account/schemas.js';
import { isChildProfile } from '@kushal/domain/appointments/appointmentRules.js';
import { collapseWhitespace } from '@kushal/domain/common/normalize.js';
import { getKolkataDate } from '@kushal/domain/common/time.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { saveProfile } from '../../actions/account.js';
import { validateProfileForm } from '../../generated/accountValidators.js';
import { useNow } from '../../hooks/useNow.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { AppText } from '../../widgets/AppText.js';
import { BottomSheet } from '../../widgets/BottomSheet.js';
import { Button } from '../../widgets/Button.js';
import { DateField } from '../../widgets/form/DateField.js';
import { FormField } from '../../widgets/form/FormField.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';

/** Creates a child's profile without leaving the page. `onSaved` gets its id. */
export const ChildProfileSheet = ({ submitLabelKey, onSaved, onClose }) => {
  const { t } = useTranslation('appointments');
  const dispatch = useDispatch();
  const now = useNow();
  const form = useSchemaForm({
    validate: validateProfileForm,
    defaultValues: { name: '', dob: null, relation: 'child', sex: null },
    toData: values => ({ ...values, name: collapseWhitespace(values.name) }),
    checkData: ({ dob }) => ({
      dob: dob && !isChildProfile({ dob }, now) && 'child_profile_required',
    }),
  });

  const saveChild = async child => onSaved(await dispatch(saveProfile(child)));

  return (
    <BottomSheet
      isVisible
      title={t('emergency.addChild')}
      onClose={onClose}
      footer={<Button label={t(submitLabelKey)} onPress={form.handleSubmit(saveChild)} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('emergency.childName')}
        autoCapitalize="words"
        maxLength={profileFormSchema.properties.name.maxLength}
      />
      <FormField
        component={DateField}
        control={form.control}
        name="dob"
        label={t('emergency.childDob')}
        maximumDate={getKolkataDate(now)}
        startsWithYear
        isOptional
      />
      <AppText variant="caption" color="secondaryText">
        {t('emergency.consent')}
      </AppText>
    </BottomSheet>
  );
};
