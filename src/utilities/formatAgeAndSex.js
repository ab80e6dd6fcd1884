import { calculateAge } from '@kushal/domain/common/time.js';

import { joinDetails } from './joinDetails.js';

/** Returns the known parts of "68 years · Female", with the age at `instant`. */
export const formatAgeAndSex = ({ dob, sex }, instant, t) => {
  const age = dob && calculateAge(dob, instant);
  const ageText = dob && (age === 0 ? t('records:infantAge') : t('records:age', { count: age }));
  return joinDetails(ageText, sex && t(`common:sexes.${sex}`));
};
