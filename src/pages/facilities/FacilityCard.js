import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters.js';
import { FACILITY_ROUTES } from '../../routes/facilities.js';
import { COLORS, SPACING } from '../../styles/tokens.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { formatTag } from '../../widgets/facilities/facilityLabels.js';
import { FacilityTags } from '../../widgets/facilities/FacilityTags.js';
import { Icon } from '../../widgets/Icon.js';
import { Row } from '../../widgets/Row.js';
import { Touchable } from '../../widgets/Touchable.js';
import { ContactButtons } from './ContactButtons.js';

const MAX_SUMMARY_TAG_COUNT = 3;

/** A facility in a list. `isRecommended` marks the nearest open low-cost hospital. */
export const FacilityCard = memo(
  ({ facility, distanceKm, weekTime, isRecommended, isSelected }) => {
    const { t } = useTranslation('facilities');
    const navigation = useNavigation();
    const { formatDistance } = useFormatters();
    const tags = facility.specializations.length > 0 ? facility.specializations : facility.services;
    const summary = [
      distanceKm !== null && formatDistance(distanceKm),
      tags
        .slice(0, MAX_SUMMARY_TAG_COUNT)
        .map(tag => formatTag(t, tag))
        .join(', '),
    ];

    return (
      <Card testID="facility-card" style={isSelected && styles.selected}>
        <Touchable
          aria-selected={isSelected}
          onPress={() => navigation.navigate(FACILITY_ROUTES.FACILITY, { facilityId: facility.id })}
          style={styles.summary}
        >
          <Row>
            <Column fill>
              {isRecommended && (
                <Row gap="xs">
                  <Icon name="star" size={16} color="primary" />
                  <AppText variant="label" color="primary">
                    {t('emergency.recommended')}
                  </AppText>
                </Row>
              )}
              <AppText variant="strong" testID="facility-name">
                {facility.name}
              </AppText>
              <AppText variant="caption" color="secondaryText">
                {joinDetails(...summary)}
              </AppText>
            </Column>
            <Icon name="chevron-right" color="secondaryText" />
          </Row>
          <FacilityTags facility={facility} weekTime={weekTime} />
        </Touchable>
        <ContactButtons isCompact facility={facility} isEmphasized={isRecommended} />
      </Card>
    );
  }
);

const styles = StyleSheet.create({
  selected: { borderColor: COLORS.primary },
  summary: { gap: SPACING.sm },
});
