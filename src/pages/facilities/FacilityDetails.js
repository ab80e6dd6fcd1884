import { calculateDistanceKm } from '@kushal/domain/common/distance.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useFormatters } from '../../hooks/useFormatters.js';
import { useLinks } from '../../hooks/useLinks.js';
import { useWeekTime } from '../../hooks/useWeekTime.js';
import { selectPosition } from '../../selectors/facilities.js';
import { formatPhoneNumber } from '../../utilities/formatPhoneNumber.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { FacilityIcon } from '../../widgets/facilities/FacilityIcon.js';
import { formatTag, toMarker } from '../../widgets/facilities/facilityLabels.js';
import { FacilityTags } from '../../widgets/facilities/FacilityTags.js';
import { Icon } from '../../widgets/Icon.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Row } from '../../widgets/Row.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { FacilityMap } from './FacilityMap.js';
import { OpeningHoursCard } from './OpeningHoursCard.js';
import { VerificationTag } from './VerificationTag.js';

const MAP_HEIGHT = 150;

const TagSection = ({ title, tags }) => {
  const { t } = useTranslation();
  return (
    tags.length > 0 && (
      <>
        <SectionHeader title={title} />
        <Card>
          <Row wrap>
            {tags.map(tag => (
              <Row key={tag} gap="xs" style={styles.tag}>
                <Icon name="check" size={18} color="success" />
                <AppText>{formatTag(t, tag)}</AppText>
              </Row>
            ))}
          </Row>
        </Card>
      </>
    )
  );
};

/** Everything about a facility, for patients and operators. `children` follow the summary. */
export const FacilityDetails = ({ facility, children }) => {
  const { t } = useTranslation('facilities');
  const { formatDistance } = useFormatters();
  const { dialNumber } = useLinks();
  const position = useSelector(selectPosition);
  const weekTime = useWeekTime();
  const summary = [
    t(`types.${facility.type}`),
    position && formatDistance(calculateDistanceKm(position, facility)),
  ];

  return (
    <>
      <Card>
        <Row gap="md">
          <FacilityIcon type={facility.type} size={64} />
          <Column fill>
            <AppText variant="heading">{facility.name}</AppText>
            <AppText color="secondaryText">{joinDetails(...summary)}</AppText>
          </Column>
        </Row>
        <FacilityTags facility={facility} weekTime={weekTime}>
          <VerificationTag verification={facility.verification ?? 'verified'} />
        </FacilityTags>
      </Card>
      {children}
      <FacilityMap
        isRounded
        height={MAP_HEIGHT}
        center={facility}
        userPosition={position}
        markers={[toMarker(facility)]}
        selectedId={facility.id}
      />
      <Card isList>
        {facility.address !== '' && (
          <ListRow
            icon="map-marker-outline"
            overline={t('fields.address')}
            title={facility.address}
          />
        )}
        <ListRow
          icon="phone-outline"
          overline={t('fields.phone')}
          title={formatPhoneNumber(facility.phone)}
          onPress={() => dialNumber(facility.phone)}
        />
      </Card>
      <TagSection title={t('fields.specializations')} tags={facility.specializations} />
      <TagSection title={t('fields.services')} tags={facility.services} />
      <SectionHeader title={t('fields.hours')} />
      <OpeningHoursCard facility={facility} today={weekTime.weekday} />
    </>
  );
};

const styles = StyleSheet.create({ tag: { minWidth: '47%' } });
