import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../styles/tokens.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { InputBox } from './InputBox.js';

/** A search box with a clear button. `placeholder` is also its label. */
export const SearchField = ({ value, onChangeText, placeholder, ...props }) => {
  const { t } = useTranslation();

  return (
    <InputBox
      maxFontSizeMultiplier={1.5}
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      leading={<Icon name="magnify" color="secondaryText" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            color="secondaryText"
            label={t('actions.clear')}
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  clearButton: { marginRight: -SPACING.md, marginVertical: -1 },
});
