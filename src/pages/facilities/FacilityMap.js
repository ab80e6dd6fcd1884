import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices.js';
import { COLORS, RADII, SPACING } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { ErrorBoundary } from '../../widgets/ErrorBoundary.js';

/** The `MapView` service at `height`, or a note when it cannot load. `children` float over it. */
export const FacilityMap = ({ height, isRounded, children, ...mapProps }) => {
  const { t } = useTranslation('facilities');
  const { MapView, crashReporter } = useServices();

  return (
    <View style={[styles.frame, isRounded && styles.rounded, { height }]}>
      <ErrorBoundary
        crashReporter={crashReporter}
        renderFallback={() => (
          <AppText variant="caption" color="secondaryText" align="center">
            {t('mapUnavailable')}
          </AppText>
        )}
      >
        <MapView style={StyleSheet.absoluteFill} {...mapProps} />
      </ErrorBoundary>
      {children && <View style={styles.overlay}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', overflow: 'hidden', backgroundColor: COLORS.infoTint },
  rounded: { borderRadius: RADII.card, borderWidth: 1, borderColor: COLORS.divider },
  overlay: { position: 'absolute', top: SPACING.sm, left: SPACING.lg, maxWidth: '80%' },
});
