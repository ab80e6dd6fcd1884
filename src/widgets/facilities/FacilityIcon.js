import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../../styles/tokens.js';
import { Icon } from '../Icon.js';
import { Pictogram } from '../Pictogram.js';

const PICTOGRAMS = { hospital: 'hospital', lab: 'labFlask', ambulance: 'ambulance' };

export const FacilityIcon = ({ type, size }) =>
  type === 'blood_bank' ? (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Icon name="water" size={size * 0.75} color="illustration" />
    </View>
  ) : (
    <Pictogram name={PICTOGRAMS[type]} tone="primary" size={size} />
  );

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: COLORS.primaryTint,
  },
});
