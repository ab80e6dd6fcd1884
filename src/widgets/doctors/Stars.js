import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon.js';

export const STAR_VALUES = [1, 2, 3, 4, 5];

export const Stars = ({ count }) => {
  const { t } = useTranslation('doctors');

  return (
    <View accessible role="img" aria-label={t('starCount', { count })} style={styles.row}>
      {STAR_VALUES.map(value => (
        <Icon key={value} name={value <= count ? 'star' : 'star-outline'} size={20} color="star" />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
