import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../styles/tokens.js';
import { Button } from '../Button.js';
import { ErrorState } from '../ErrorState.js';
import { TextField } from '../form/TextField.js';
import { Notice } from '../Notice.js';

/** Shows a PDF, and asks for its password until one opens it. The password is never stored. */
export const PdfViewer = ({ uri }) => {
  const { t } = useTranslation('records');
  const { PdfView } = useServices();
  const [typedPassword, setTypedPassword] = useState('');
  const [submittedPassword, setSubmittedPassword] = useState(undefined);
  const [failureReason, setFailureReason] = useState(null);

  const submitPassword = () => {
    setSubmittedPassword(typedPassword);
    setFailureReason(null);
  };

  if (!failureReason) {
    return (
      <PdfView
        uri={uri}
        password={submittedPassword}
        style={styles.pdf}
        onError={({ reason }) => setFailureReason(reason)}
      />
    );
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {failureReason === 'password_required' ? (
        <>
          <Notice
            icon="lock-outline"
            title={t('viewer.passwordTitle')}
            message={t('viewer.passwordMessage')}
          />
          <TextField
            label={t('viewer.password')}
            value={typedPassword}
            onChangeText={setTypedPassword}
            onSubmitEditing={submitPassword}
            error={submittedPassword === undefined ? undefined : { reason: 'wrong_pdf_password' }}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            autoFocus
            secureTextEntry
          />
          <Button label={t('viewer.unlock')} onPress={submitPassword} />
        </>
      ) : (
        <ErrorState error={{ reason: failureReason }} onRetry={() => setFailureReason(null)} />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  pdf: { flex: 1 },
  content: { gap: SPACING.lg, padding: SPACING.lg },
});
