import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { COLORS, RADII, SPACING, TOUCH_TARGET } from '../styles/tokens.js';
import { getFontLanguage, getTextStyle } from '../styles/typography.js';

/** An outlined text input between `leading` and `trailing` elements. Other props go to the input. */
export const InputBox = ({
  leading,
  trailing,
  hasError,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) => {
  const { i18n } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = getTextStyle(
    'body',
    getFontLanguage(inputProps.value, i18n.language)
  );

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <View
      style={[inputStyles.box, style, isFocused && styles.focused, hasError && inputStyles.error]}
    >
      {leading}
      <TextInput
        cursorColor={COLORS.primary}
        placeholderTextColor={COLORS.secondaryText}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          { fontFamily, fontSize },
          inputProps.multiline && styles.multiline,
          inputStyle,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
};

/** Shared with controls that look like an input, such as the date field. */
export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.surface,
  },
  error: { borderColor: COLORS.error },
});

const styles = StyleSheet.create({
  focused: { borderColor: COLORS.primary },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    color: COLORS.text,
  },
  multiline: { minHeight: 96, verticalAlign: 'top' },
});
