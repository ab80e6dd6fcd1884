import { formatPaise } from '@kushal/domain/common/money.js';
import { useTranslation } from 'react-i18next';

import { useDistanceText } from '../../hooks/useDistanceText.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useLinks } from '../../hooks/useLinks.js';
import { useNow } from '../../hooks/useNow.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { DoctorIdentity } from '../../widgets/doctors/DoctorIdentity.js';
import { MODE_ICONS } from '../../widgets/doctors/modes.js';
import { Row } from '../../widgets/Row.js';
import { Tag } from '../../widgets/Tag.js';

/** An on-call paediatrician with their first emergency `slot`. */
export const OnCallDoctorCard = ({ doctor, slot, onBook }) => {
  const { t } = useTranslation('appointments');
  const { formatStartTime } = useFormatters();
  const now = useNow();
  const { dialNumber } = useLinks();
  const distanceText = useDistanceText(doctor);

  return (
    <Card>
      <DoctorIdentity
        name={doctor.name}
        specialization={doctor.specialization}
        detail={doctor.qualifications}
      >
        <Tag tone="success" icon="check-decagram" label={t('emergency.onCall')} />
        <Tag icon={MODE_ICONS[slot.mode]} label={t(`shortModes.${slot.mode}`)} />
      </DoctorIdentity>
      <Column>
        <AppText variant="strong">{formatStartTime(slot.start, now)}</AppText>
        <AppText variant="caption" color="secondaryText">
          {joinDetails(doctor.clinicLocality, distanceText, formatPaise(doctor.feePaise))}
        </AppText>
      </Column>
      <Row wrap align="stretch">
        <Button
          fill
          variant="outlined"
          icon="phone-outline"
          label={t('actions.call')}
          onPress={() => dialNumber(doctor.clinicPhone)}
        />
        <Button fill label={t('emergency.book')} onPress={onBook} />
      </Row>
    </Card>
  );
};
