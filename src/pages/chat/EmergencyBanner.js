import { NATIONAL_EMERGENCY_NUMBER } from '@kushal/domain/common/region.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLinks } from '../../hooks/useLinks.js';
import { SPACING, TONES, TOUCH_TARGET } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { Icon } from '../../widgets/Icon.js';
import { Touchable } from '../../widgets/Touchable.js';

export const EmergencyBanner = () => {
  const { t } = useTranslation('chat');
  const { dialNumber } = useLinks();

  return (
    <Touchable style={styles.banner} onPress={() => dialNumber(NATIONAL_EMERGENCY_NUMBER)}>
      <AppText variant="caption" color="warning" maxFontSizeMultiplier={1.4} style={styles.message}>
        {t('notForEmergencies')}
      </AppText>
      <Icon name="phone" size={18} color="error" />
      <AppText variant="captionStrong" color="error" maxFontSizeMultiplier={1.4}>
        {t('crash.callEmergency')}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
    backgroundColor: TONES.warning.tint,
  },
  message: { flex: 1 },
});
