import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsTextLarge } from '../../hooks/useIsTextLarge.js';
import { SPACING } from '../../styles/tokens.js';
import { joinDetails } from '../../utilities/joinDetails.js';
import { AppText } from '../AppText.js';
import { Avatar } from '../Avatar.js';
import { Column } from '../Column.js';
import { Row } from '../Row.js';

/** A doctor's avatar, name and specialization. `detail` follows it, and children go below. */
export const DoctorIdentity = ({ name, specialization, detail, isLarge, children }) => {
  const { t } = useTranslation('doctors');
  // With large text, a long surname does not fit beside the large avatar.
  const isProminent = !useIsTextLarge() && isLarge;

  return (
    <Row gap="md">
      <Avatar name={name ?? t('formerDoctor')} size={isProminent ? 72 : 52} />
      <Column fill>
        <AppText variant={isProminent ? 'heading' : 'subheading'} maxFontSizeMultiplier={1.5}>
          {name ? t('doctorName', { name }) : t('formerDoctor')}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {joinDetails(t(`specializations.${specialization}`), detail)}
        </AppText>
        {children && (
          <Row wrap style={styles.tags}>
            {children}
          </Row>
        )}
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  tags: { marginTop: SPACING.xs, rowGap: SPACING.xs },
});
