import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CATALOGUE_ROUTES } from '../../routes/catalogue.js';
import { DIAGNOSTIC_ROUTES } from '../../routes/diagnostics.js';
import { DOCTOR_ROUTES } from '../../routes/doctors.js';
import { FACILITY_ROUTES } from '../../routes/facilities.js';
import { RECORD_ROUTES } from '../../routes/records.js';
import { TIP_ROUTES } from '../../routes/tips.js';
import { SPACING } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Pictogram } from '../../widgets/Pictogram.js';
import { Row } from '../../widgets/Row.js';

const TILES = [
  { name: 'medicines', pictogram: 'capsule', routeName: CATALOGUE_ROUTES.MEDICINES },
  { name: 'doctors', pictogram: 'stethoscope', routeName: DOCTOR_ROUTES.DOCTORS },
  {
    name: 'emergency',
    pictogram: 'ambulance',
    routeName: FACILITY_ROUTES.EMERGENCY,
    tone: 'error',
  },
  { name: 'diagnostics', pictogram: 'labFlask', routeName: DIAGNOSTIC_ROUTES.DIAGNOSTICS },
  { name: 'records', pictogram: 'record', routeName: RECORD_ROUTES.RECORDS },
  { name: 'tips', pictogram: 'mortar', routeName: TIP_ROUTES.TIPS },
];

export const HomeTiles = () => {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const isTextLarge = useWindowDimensions().fontScale > 1.15;

  return (
    <Row wrap gap="md" align="stretch">
      {TILES.map(({ name, pictogram, routeName, tone }) => (
        <Card
          key={name}
          tone={tone}
          onPress={() => navigation.navigate(routeName)}
          style={[styles.tile, isTextLarge && styles.wideTile]}
        >
          <Pictogram name={pictogram} size={52} />
          <AppText variant="captionStrong" color={tone} align="center" maxFontSizeMultiplier={1.7}>
            {t(`home.tiles.${name}`)}
          </AppText>
        </Card>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '28%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 2,
  },
  wideTile: { flexBasis: '45%' },
});
