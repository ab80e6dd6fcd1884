import { NATIONAL_EMERGENCY_NUMBER } from '@kushal/domain/common/region.js';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useLinks } from '../hooks/useLinks.js';
import { COLORS } from '../styles/tokens.js';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';

/** What the error boundary shows. 112 stays one tap away. */
export const CrashMessage = ({ onRetry }) => {
  const { t } = useTranslation();
  const { dialNumber } = useLinks();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        pictogram="warning"
        title={t('crash.title')}
        message={t('crash.message')}
        actionLabel={t('actions.retry')}
        onAction={onRetry}
      >
        <Button
          variant="text"
          tone="error"
          icon="phone"
          label={t('crash.callEmergency')}
          onPress={() => dialNumber(NATIONAL_EMERGENCY_NUMBER)}
        />
      </EmptyState>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', backgroundColor: COLORS.background },
});
