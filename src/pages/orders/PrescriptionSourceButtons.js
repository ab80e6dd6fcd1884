import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useIsTextLarge } from '../../hooks/useIsTextLarge.js';
import { ACCOUNT_ROUTES } from '../../routes/account.js';
import { RECORD_ROUTES } from '../../routes/records.js';
import { selectUserId } from '../../selectors/session.js';
import { Button } from '../../widgets/Button.js';
import { RecordPickerSheet } from '../../widgets/records/RecordPickerSheet.js';
import { Row } from '../../widgets/Row.js';

/**
 * "From records" and "Upload". Either ends in `onSelect(recordId)`; the record form returns its
 * record as the `savedRecordId` param of the current route. A guest signs in first.
 */
export const PrescriptionSourceButtons = ({ onSelect, isLoading }) => {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const route = useRoute();
  const isTextLarge = useIsTextLarge();
  const userId = useSelector(selectUserId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isFocused = useIsFocused();
  const savedRecordId = route.params?.savedRecordId;

  useEffect(() => {
    if (!savedRecordId) return;
    navigation.setParams({ savedRecordId: undefined });
    onSelect(savedRecordId);
  }, [navigation, savedRecordId, onSelect]);

  const openPicker = () => {
    setIsPickerOpen(true);
    if (!userId) navigation.navigate(ACCOUNT_ROUTES.SIGN_IN);
  };

  const selectRecord = ({ id }) => {
    setIsPickerOpen(false);
    onSelect(id);
  };

  const openRecordForm = () => {
    setIsPickerOpen(false);
    navigation.navigate(RECORD_ROUTES.RECORD_FORM, { type: 'prescription', returnTo: route.name });
  };

  return (
    <Row wrap={isTextLarge}>
      <Button
        fill
        isCompact
        variant="outlined"
        isLoading={isLoading}
        label={t('prescription.fromRecords')}
        onPress={openPicker}
      />
      <Button
        fill
        isCompact
        variant="outlined"
        isDisabled={isLoading}
        icon="camera-outline"
        label={t('prescription.upload')}
        onPress={openRecordForm}
      />
      <RecordPickerSheet
        isVisible={isPickerOpen && isFocused && Boolean(userId)}
        type="prescription"
        onSelect={selectRecord}
        onAdd={openRecordForm}
        onClose={() => setIsPickerOpen(false)}
      />
    </Row>
  );
};
