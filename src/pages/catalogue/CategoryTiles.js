import { PRODUCT_CATEGORIES } from '@kushal/domain/catalogue/limits.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Pictogram } from '../../widgets/Pictogram.js';
import { CATEGORY_PICTOGRAMS } from '../../widgets/ProductPictogram.js';
import { Row } from '../../widgets/Row.js';

export const CategoryTiles = ({ onSelect }) => {
  const { t } = useTranslation('catalogue');

  return (
    <Row wrap gap="md" align="stretch">
      {PRODUCT_CATEGORIES.map(category => (
        <Card key={category} onPress={() => onSelect(category)} style={styles.tile}>
          <Pictogram name={CATEGORY_PICTOGRAMS[category]} size={44} />
          <AppText variant="captionStrong" align="center">
            {t(`categories.${category}`)}
          </AppText>
        </Card>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
});
