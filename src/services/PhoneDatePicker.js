import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Button, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '../styles/tokens.js';

/** The library's Android component reopens its dialog on each render; its imperative API does not. */
const AndroidDatePicker = ({ confirmLabel, cancelLabel, onConfirm, onCancel, ...options }) => {
  const confirmDate = useEffectEvent(date => onConfirm(date));
  const cancelDialog = useEffectEvent(() => onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...options,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    })
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(options.mode);
    };
  }, [options.mode]);

  return null;
};

const IosDatePicker = ({ value, confirmLabel, cancelLabel, onConfirm, onCancel, ...options }) => {
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable accessible={false} style={styles.backdrop} onPress={onCancel} />
      <SafeAreaView edges={['bottom']} style={styles.sheet}>
        <View style={styles.toolbar}>
          <Button title={cancelLabel} color={COLORS.secondaryText} onPress={onCancel} />
          <Button
            title={confirmLabel}
            color={COLORS.primary}
            onPress={() => onConfirm(selectedDate)}
          />
        </View>
        <DateTimePicker
          {...options}
          display="spinner"
          themeVariant="light"
          value={selectedDate}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </SafeAreaView>
    </Modal>
  );
};

/** The system's date or time picker, open while it is mounted. */
export const PhoneDatePicker = props =>
  Platform.OS === 'android' ? <AndroidDatePicker {...props} /> : <IosDatePicker {...props} />;

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: COLORS.scrim },
  sheet: { alignItems: 'center', backgroundColor: COLORS.surface },
  toolbar: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    padding: SPACING.md,
  },
});
