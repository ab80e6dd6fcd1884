import { getKolkataInstant } from '@kushal/domain/common/time.js';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters.js';
import { formatAgeAndSex } from '../utilities/formatAgeAndSex.js';
import { AppText } from './AppText.js';
import { Column } from './Column.js';
import { Divider } from './Divider.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';

/** The doctor's registration, and the patient's name, age and sex on `date`. Goes in a `Card`. */
export const PrescriptionHeader = ({ doctor, patient, date }) => {
  const { t } = useTranslation('prescriptions');
  const { formatDate } = useFormatters();

  return (
    <>
      <Row align="flex-start">
        <Column fill>
          <AppText variant="heading">{t('doctorName', { name: doctor.name })}</AppText>
          <AppText variant="caption" color="secondaryText">
            {doctor.qualifications}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {t('registration', { council: doctor.council, regNumber: doctor.regNumber })}
          </AppText>
        </Column>
        <Icon name="prescription" size={32} color="primary" />
      </Row>
      <Divider />
      <Row wrap align="flex-start" justify="space-between">
        <Column>
          <AppText variant="strong">{patient.name}</AppText>
          <AppText variant="caption" color="secondaryText">
            {formatAgeAndSex(patient, getKolkataInstant(date), t)}
          </AppText>
        </Column>
        <AppText variant="caption" color="secondaryText">
          {formatDate(date)}
        </AppText>
      </Row>
    </>
  );
};
