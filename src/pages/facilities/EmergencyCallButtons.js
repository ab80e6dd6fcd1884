import { NATIONAL_EMERGENCY_NUMBER } from '@kushal/domain/common/region.js';
import { findNearestAmbulance } from '@kushal/domain/facilities/nearbyFacilities.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useLinks } from '../../hooks/useLinks.js';
import { useWeekTime } from '../../hooks/useWeekTime.js';
import { selectNearbyFacilities } from '../../selectors/facilities.js';
import { COLORS, RADII, SPACING } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { Column } from '../../widgets/Column.js';
import { Icon } from '../../widgets/Icon.js';
import { Row } from '../../widgets/Row.js';
import { Touchable } from '../../widgets/Touchable.js';

const BUTTON_HEIGHT = 56;

/** Dials the nearest open ambulance or 112. It reads only the cache, so it waits for nothing. */
export const EmergencyCallButtons = () => {
  const { t } = useTranslation('facilities');
  const { dialNumber } = useLinks();
  const entries = useSelector(selectNearbyFacilities);
  const weekTime = useWeekTime();
  const ambulance = useMemo(
    () => findNearestAmbulance(entries, weekTime)?.facility,
    [entries, weekTime]
  );

  return (
    <Row align="stretch">
      <Touchable
        aria-label={t('emergency.callAmbulance')}
        accessibilityHint={ambulance?.name}
        onPress={() => dialNumber(ambulance?.phone ?? NATIONAL_EMERGENCY_NUMBER)}
        style={[styles.button, styles.ambulanceButton]}
      >
        <Icon name="ambulance" size={28} color="surface" />
        <Column style={styles.labels}>
          <AppText variant="emphasis" color="surface" maxFontSizeMultiplier={1.4}>
            {t('emergency.callAmbulance')}
          </AppText>
          {ambulance && (
            <AppText
              variant="caption"
              color="surface"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {ambulance.name}
            </AppText>
          )}
        </Column>
      </Touchable>
      <Touchable
        aria-label={t('emergency.callNational')}
        onPress={() => dialNumber(NATIONAL_EMERGENCY_NUMBER)}
        style={styles.button}
      >
        <Icon name="phone" color="error" />
        <AppText variant="emphasis" color="error" maxFontSizeMultiplier={1.4}>
          {NATIONAL_EMERGENCY_NUMBER}
        </AppText>
      </Touchable>
    </Row>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.error,
    backgroundColor: COLORS.surface,
  },
  ambulanceButton: { flex: 1, backgroundColor: COLORS.error },
  labels: { flexShrink: 1 },
});
