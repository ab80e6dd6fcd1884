import { StyleSheet, View } from 'react-native';

import { COLORS } from '../styles/tokens.js';

export const Divider = () => <View style={styles.line} />;

const styles = StyleSheet.create({
  line: { height: 1, backgroundColor: COLORS.divider },
});
