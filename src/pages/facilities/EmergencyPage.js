import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { APPOINTMENT_ROUTES } from '../../routes/appointments.js';
import { SPACING } from '../../styles/tokens.js';
import { HeaderLink } from '../../widgets/HeaderLink.js';
import { Page } from '../../widgets/Page.js';
import { Skeleton } from '../../widgets/Skeleton.js';
import { EmergencyCallButtons } from './EmergencyCallButtons.js';
import { FacilityFinder } from './FacilityFinder.js';

export const EmergencyPage = ({ navigation }) => {
  const { t } = useTranslation('facilities');
  // The first frame holds only the call buttons, so the map and the list never delay them.
  const hasPainted = useDeferredValue(true, false);

  return (
    <Page
      title={t('emergency.title')}
      offlineMessage={t('emergency.offline')}
      isScrollable={false}
      actions={
        <HeaderLink
          icon="baby-face-outline"
          label={t('emergency.forChild')}
          onPress={() => navigation.navigate(APPOINTMENT_ROUTES.PAEDIATRIC_EMERGENCY)}
        />
      }
      toolbar={<EmergencyCallButtons />}
    >
      {hasPainted ? (
        <FacilityFinder />
      ) : (
        <View style={styles.placeholder}>
          <Skeleton count={3} leading="none" hasFooter />
        </View>
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  placeholder: { padding: SPACING.lg },
});
