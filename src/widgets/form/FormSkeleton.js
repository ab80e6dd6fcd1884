import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../styles/tokens.js';
import { inputStyles } from '../InputBox.js';
import { SkeletonBlock } from '../SkeletonBlock.js';
import { SkeletonGroup } from '../SkeletonGroup.js';

/** Placeholder labels and inputs while a form's values load. */
export const FormSkeleton = ({ fieldCount = 5 }) => (
  <SkeletonGroup count={fieldCount} gap="xl">
    <SkeletonBlock width="35%" />
    <View style={[inputStyles.box, styles.input]}>
      <SkeletonBlock width="55%" />
    </View>
  </SkeletonGroup>
);

const styles = StyleSheet.create({ input: { borderColor: COLORS.divider } });
