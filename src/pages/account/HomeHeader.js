import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { ACCOUNT_ROUTES } from '../../routes/account.js';
import { CATALOGUE_ROUTES } from '../../routes/catalogue.js';
import { selectArea } from '../../selectors/settings.js';
import { COLORS, RADII, SPACING } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { CartButton } from '../../widgets/CartButton.js';
import { Column } from '../../widgets/Column.js';
import { Icon } from '../../widgets/Icon.js';
import { InboxButton } from '../../widgets/InboxButton.js';
import { Row } from '../../widgets/Row.js';
import { Touchable } from '../../widgets/Touchable.js';

const SEARCH_HEIGHT = 52;

export const HomeHeader = () => {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const area = useSelector(selectArea);
  const areaName = area
    ? [area.locality, area.pinCode].filter(Boolean).join(' ')
    : t('area.choose');

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.band} />
      <Row gap="xs" style={styles.titleRow}>
        <Column fill align="flex-start">
          <AppText variant="title" color="surface" maxFontSizeMultiplier={1.2}>
            {t('appName')}
          </AppText>
          <Touchable
            aria-label={t('area.change', { areaName })}
            hitSlop={SPACING.lg}
            onPress={() => navigation.navigate(ACCOUNT_ROUTES.DELIVERY_AREA)}
            style={styles.area}
          >
            <Icon name="map-marker" size={16} color="surface" />
            <AppText variant="caption" color="surface" maxFontSizeMultiplier={1.4}>
              {areaName}
            </AppText>
            <Icon name="chevron-down" size={18} color="surface" />
          </Touchable>
        </Column>
        <InboxButton color="surface" />
        <CartButton color="surface" />
      </Row>
      <Touchable
        aria-label={t('home.search')}
        onPress={() => navigation.navigate(CATALOGUE_ROUTES.SEARCH, { includesDoctors: true })}
        style={styles.search}
      >
        <Icon name="magnify" size={24} color="primary" />
        <AppText color="secondaryText" maxFontSizeMultiplier={1.4}>
          {t('home.search')}
        </AppText>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { zIndex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  band: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: SEARCH_HEIGHT / 2 + SPACING.sm,
    left: 0,
    backgroundColor: COLORS.primary,
  },
  titleRow: { marginRight: -SPACING.md },
  area: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SEARCH_HEIGHT,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
    boxShadow: '0 3px 10px rgba(30, 42, 58, 0.14)',
  },
});
