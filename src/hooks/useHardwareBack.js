import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button to `onBack` while the screen is focused. Without it, the stack pops. */
export const useHardwareBack = onBack => {
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack])
  );
};
