import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { onboardingCompleted } from '../../reducers/settings.js';
import { FACILITY_ROUTES } from '../../routes/facilities.js';
import { SPACING } from '../../styles/tokens.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { Page } from '../../widgets/Page.js';
import { Pictogram } from '../../widgets/Pictogram.js';
import { Row } from '../../widgets/Row.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { AreaForm } from './AreaForm.js';
import { LanguageOptions } from './LanguageOptions.js';

const PICTOGRAMS = ['capsule', 'stethoscope', 'record', 'alarm'];

/** The first run: a language, then an area. Emergency is one tap away on both steps. */
export const OnboardingPage = () => {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isLanguageChosen, setIsLanguageChosen] = useState(false);
  const completeOnboarding = () => dispatch(onboardingCompleted());

  const emergencyButton = (
    <Button
      isCompact
      variant="outlined"
      tone="error"
      icon="ambulance"
      label={t('home.tiles.emergency')}
      onPress={() => navigation.navigate(FACILITY_ROUTES.EMERGENCY)}
      style={styles.emergency}
    />
  );

  if (isLanguageChosen) {
    return (
      <AreaForm
        actions={emergencyButton}
        onBack={() => setIsLanguageChosen(false)}
        onDone={completeOnboarding}
        secondaryAction={
          <Button variant="text" label={t('actions.notNow')} onPress={completeOnboarding} />
        }
      />
    );
  }
  return (
    <Page
      title={t('appName')}
      actions={emergencyButton}
      footer={<Button label={t('actions.continue')} onPress={() => setIsLanguageChosen(true)} />}
    >
      <Row justify="space-between" style={styles.pictograms}>
        {PICTOGRAMS.map(name => (
          <Pictogram key={name} name={name} size={66} tone="primary" />
        ))}
      </Row>
      <AppText variant="title">{t('onboarding.headline')}</AppText>
      <AppText color="secondaryText" style={styles.summary}>
        {t('onboarding.summary')}
      </AppText>
      <SectionHeader title={t('onboarding.chooseLanguage')} />
      <LanguageOptions />
    </Page>
  );
};

const styles = StyleSheet.create({
  emergency: { marginRight: SPACING.md },
  pictograms: { marginVertical: SPACING.md },
  summary: { marginBottom: SPACING.md },
});
