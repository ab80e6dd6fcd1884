import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters.js';
import { useLinks } from '../../hooks/useLinks.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { Row } from '../../widgets/Row.js';

/** A shortcut to the nearest open low-cost hospital, for when it is not first in the list. */
export const RecommendedHospitalRow = ({ facility, distanceKm }) => {
  const { t } = useTranslation('facilities');
  const { formatDistance } = useFormatters();
  const { openDirections } = useLinks();

  return (
    <Card tone="primary" testID="recommended-hospital">
      <Row wrap>
        <Column fill style={styles.summary}>
          <AppText variant="label" color="primary">
            {t('emergency.recommended')}
          </AppText>
          <AppText variant="captionStrong">{`${facility.name} · ${formatDistance(distanceKm)}`}</AppText>
        </Column>
        <Button
          isCompact
          icon="directions"
          label={t('actions.directions')}
          accessibilityHint={facility.name}
          onPress={() => openDirections(facility)}
        />
      </Row>
    </Card>
  );
};

// With large text, the button moves below the summary.
const styles = StyleSheet.create({ summary: { minWidth: '50%' } });
