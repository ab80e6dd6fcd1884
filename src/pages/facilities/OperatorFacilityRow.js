import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../utilities/joinDetails.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { FacilityIcon } from '../../widgets/facilities/FacilityIcon.js';
import { Icon } from '../../widgets/Icon.js';
import { Row } from '../../widgets/Row.js';
import { Touchable } from '../../widgets/Touchable.js';
import { VerificationButtons } from './VerificationButtons.js';
import { VerificationTag } from './VerificationTag.js';

/** A facility in an operator's list. Pressing it opens `routeName` with the facility's id. */
export const OperatorFacilityRow = memo(({ facility, routeName, hasDecisionButtons }) => {
  const { t } = useTranslation('facilities');
  const navigation = useNavigation();

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate(routeName, { facilityId: facility.id })}>
        <Row gap="md">
          <FacilityIcon type={facility.type} size={52} />
          <Column fill gap="xs">
            <AppText variant="strong">{facility.name}</AppText>
            <AppText variant="caption" color="secondaryText">
              {joinDetails(t(`types.${facility.type}`), facility.address || facility.phone)}
            </AppText>
            {!hasDecisionButtons && (
              <Row>
                <VerificationTag verification={facility.verification} />
              </Row>
            )}
          </Column>
          <Icon name="chevron-right" color="secondaryText" />
        </Row>
      </Touchable>
      {hasDecisionButtons && <VerificationButtons isCompact facility={facility} />}
    </Card>
  );
});
