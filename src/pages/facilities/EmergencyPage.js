import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { APPOINTMENT_ROUTES } from '../../routes/appointments.js';
import { SPACING } from '../../styles/tokens.js';
import { Button } from '../../widgets/Button.js';
import { Page } from '../../widgets/Page.js';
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
        <Button
          variant="text"
          icon="baby-face-outline"
          label={t('emergency.forChild')}
          onPress={() => navigation.navigate(APPOINTMENT_ROUTES.PAEDIATRIC_EMERGENCY)}
          style={styles.childButton}
        />
      }
      toolbar={<EmergencyCallButtons />}
    >
      {hasPainted && <FacilityFinder />}
    </Page>
  );
};

const styles = StyleSheet.create({ childButton: { maxWidth: '45%', marginRight: SPACING.sm } });
