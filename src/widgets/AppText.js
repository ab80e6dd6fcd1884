import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { COLORS } from '../styles/tokens.js';
import {
  getFontLanguage,
  getMaxFontScale,
  getTextStyle,
  isHeadingVariant,
} from '../styles/typography.js';

/**
 * All text in the app. `variant` names a style in typography.js and `color` a key of COLORS.
 * The font follows the script of the text, unless `language` selects one.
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
  const textStyle = getTextStyle(variant, language ?? getFontLanguage(children, i18n.language));

  return (
    <Text
      role={isHeadingVariant(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={getMaxFontScale(variant, children)}
      style={[textStyle, { color: COLORS[color], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    >
      {children}
    </Text>
  );
};
