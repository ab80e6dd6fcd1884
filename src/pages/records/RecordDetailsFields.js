import { getKolkataDate } from '@kushal/domain/common/time.js';
import { RECORD_TYPES } from '@kushal/domain/records/buildRecord.js';
import { MAX_TITLE_LENGTH } from '@kushal/domain/records/schemas.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useNow } from '../../hooks/useNow.js';
import { selectProfiles } from '../../selectors/account.js';
import { ChoiceField } from '../../widgets/form/ChoiceField.js';
import { DateField } from '../../widgets/form/DateField.js';
import { FormField } from '../../widgets/form/FormField.js';
import { FormTextField } from '../../widgets/form/FormTextField.js';
import { ConditionField } from './ConditionField.js';

export const RecordDetailsFields = ({ control, canChangeProfile = true }) => {
  const { t } = useTranslation('records');
  const profiles = useSelector(selectProfiles);
  const today = getKolkataDate(useNow());
  const profileOptions = profiles.map(({ id, name, relation }) => ({
    value: id,
    label: relation === 'self' ? t('profiles.me') : name,
  }));
  const typeOptions = RECORD_TYPES.map(type => ({ value: type, label: t(`types.${type}`) }));

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titleExample')}
        maxLength={MAX_TITLE_LENGTH}
        autoComplete="off"
      />
      <FormField
        component={ChoiceField}
        control={control}
        name="type"
        label={t('form.type')}
        options={typeOptions}
      />
      {canChangeProfile && profiles.length > 1 && (
        <FormField
          component={ChoiceField}
          control={control}
          name="profileId"
          label={t('form.profile')}
          options={profileOptions}
        />
      )}
      <FormField
        component={DateField}
        control={control}
        name="date"
        label={t('form.date')}
        maximumDate={today}
      />
      <FormField component={ConditionField} control={control} name="conditionCode" />
    </>
  );
};
