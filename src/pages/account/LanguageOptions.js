import { LANGUAGES } from '@kushal/domain/common/languages.js';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { changeLanguage } from '../../actions/account.js';
import { LANGUAGE_NAMES } from '../../localization/i18n.js';
import { selectLanguage } from '../../selectors/settings.js';
import { SPACING } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Icon } from '../../widgets/Icon.js';

/** One large option for each language, written in that language. */
export const LanguageOptions = () => {
  const dispatch = useDispatch();
  const currentLanguage = useSelector(selectLanguage);

  return LANGUAGES.map(language => {
    const isSelected = language === currentLanguage;
    return (
      <Card
        key={language}
        role="radio"
        aria-checked={isSelected}
        tone={isSelected ? 'primary' : undefined}
        onPress={() => dispatch(changeLanguage(language))}
        style={styles.option}
      >
        <AppText variant="emphasis" language={language}>
          {LANGUAGE_NAMES[language]}
        </AppText>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={26}
          color={isSelected ? 'primary' : 'secondaryText'}
        />
      </Card>
    );
  });
};

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.lg,
  },
});
