import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { useFormatters } from '../../hooks/useFormatters.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { FacilityIcon } from '../../widgets/facilities/FacilityIcon.js';
import { FacilityTags } from '../../widgets/facilities/FacilityTags.js';
import { Icon } from '../../widgets/Icon.js';
import { Row } from '../../widgets/Row.js';

/** A lab's name, distance and hours. Pressing it opens `routeName` with the lab's id. */
export const LabCard = memo(({ facility, distanceKm, weekTime, routeName }) => {
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const summary = [distanceKm !== null && formatDistance(distanceKm), facility.address];

  return (
    <Card
      onPress={() => navigation.navigate(routeName, { facilityId: facility.id }, { pop: true })}
    >
      <Row gap="md">
        <FacilityIcon type="lab" size={52} />
        <Column fill>
          <AppText variant="strong" testID="lab-name">
            {facility.name}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {joinDetails(...summary)}
          </AppText>
        </Column>
        <Icon name="chevron-right" color="secondaryText" />
      </Row>
      <FacilityTags facility={facility} weekTime={weekTime} />
    </Card>
  );
});
