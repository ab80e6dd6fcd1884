import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../styles/tokens.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';

/** Numbered steps, for a page's `toolbar`. Steps before `currentIndex` show a check. */
export const StepIndicator = ({ labels, currentIndex }) => {
  const { t } = useTranslation();
  const progress = { number: currentIndex + 1, total: labels.length, label: labels[currentIndex] };

  return (
    <Row gap="xs" accessible aria-label={t('stepProgress', progress)}>
      {labels.map((label, index) => {
        const isDone = index < currentIndex;
        const isCurrent = index === currentIndex;
        return (
          <Fragment key={label}>
            {index > 0 && <View style={styles.connector} />}
            <View style={[styles.circle, isCurrent && styles.current, isDone && styles.done]}>
              {isDone ? (
                <Icon name="check" size={15} color="surface" />
              ) : (
                <AppText
                  variant="label"
                  language="en"
                  color={isCurrent ? 'surface' : 'secondaryText'}
                  allowFontScaling={false}
                >
                  {index + 1}
                </AppText>
              )}
            </View>
            <AppText
              variant={isCurrent ? 'captionStrong' : 'caption'}
              color={isCurrent ? 'text' : 'secondaryText'}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </AppText>
          </Fragment>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  connector: {
    flexGrow: 1,
    height: 1,
    marginHorizontal: SPACING.xs,
    backgroundColor: COLORS.outline,
  },
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.outline,
  },
  current: { borderColor: COLORS.primary, backgroundColor: COLORS.primary },
  done: { borderColor: COLORS.success, backgroundColor: COLORS.success },
});
