import { formatPaise } from '@kushal/domain/common/money.js';
import { listBookableSlots } from '@kushal/domain/doctors/freeSlots.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetDoctorQuery } from '../../database/doctors/doctorsApi.js';
import { useDistanceText } from '../../hooks/useDistanceText.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useNow } from '../../hooks/useNow.js';
import { DOCTOR_ROUTES } from '../../routes/doctors.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { Divider } from '../../widgets/Divider.js';
import { DoctorIdentity } from '../../widgets/doctors/DoctorIdentity.js';
import { Icon } from '../../widgets/Icon.js';
import { Row } from '../../widgets/Row.js';
import { Tag } from '../../widgets/Tag.js';

const NextSlot = ({ doctor }) => {
  const { t } = useTranslation('doctors');
  const { formatDateTime } = useFormatters();
  const [nextSlot] = listBookableSlots(doctor, useNow());

  return (
    <AppText variant="captionStrong" color={nextSlot ? 'success' : 'secondaryText'}>
      {nextSlot ? formatDateTime(nextSlot.start) : t('card.noSlots')}
    </AppText>
  );
};

/** A search result. It paints from the index `entry`, and fetches the doctor for the next slot. */
export const DoctorCard = memo(({ entry }) => {
  const { t } = useTranslation('doctors');
  const navigation = useNavigation();
  const { currentData: doctor, error } = useGetDoctorQuery(entry.id);
  const distanceText = useDistanceText(entry);
  const { name, specialization, feePaise, ratingAvg, ratingCount } = doctor ?? entry;

  // The doctor was suspended or left after the index was fetched.
  if (['permission_denied', 'not_found'].includes(error?.reason)) return null;

  return (
    <Card onPress={() => navigation.navigate(DOCTOR_ROUTES.DOCTOR_PROFILE, { doctorId: entry.id })}>
      <DoctorIdentity name={name} specialization={specialization} detail={doctor?.qualifications}>
        <Tag tone="success" icon="check-decagram" label={t('verified')} />
        <Row gap="xs">
          {ratingCount > 0 && <Icon name="star" size={17} color="star" />}
          <AppText variant="caption" color="secondaryText">
            {ratingCount > 0
              ? joinDetails(ratingAvg.toFixed(1), t('reviewCount', { count: ratingCount }))
              : t('noReviews')}
          </AppText>
        </Row>
      </DoctorIdentity>
      <Divider />
      <Row gap="md">
        <Column fill gap="xs">
          <Row>
            <Icon name="map-marker-outline" size={18} color="secondaryText" />
            <AppText variant="caption" color="secondaryText">
              {joinDetails(entry.locality, distanceText)}
            </AppText>
          </Row>
          <Row>
            <Icon name="calendar-clock-outline" size={18} color="secondaryText" />
            {doctor ? (
              <NextSlot doctor={doctor} />
            ) : (
              <AppText variant="caption" color="secondaryText">
                {t(error ? 'card.slotsUnknown' : 'card.checkingSlots')}
              </AppText>
            )}
          </Row>
        </Column>
        <AppText variant="emphasis">{formatPaise(feePaise)}</AppText>
        <Icon name="chevron-right" color="primary" />
      </Row>
    </Card>
  );
});
