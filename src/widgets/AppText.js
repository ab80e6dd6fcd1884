import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { COLORS } from '../styles/tokens.js';
import { getTextStyle, isHeadingVariant } from '../styles/typography.js';

/**
 * All text in the app. `variant` names a style in typography.js and `color` a key of COLORS.
 * `language` selects the font of text that is not in the app's language.
 */
export const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  language,
  style,
  children,
  ...props
}) => {
  const { i18n } = useTranslation();
  const textStyle = getTextStyle(variant, language ?? i18n.language);

  return (
    <Text
      role={isHeadingVariant(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      style={[textStyle, { color: COLORS[color], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    >
      {children}
    </Text>
  );
};
