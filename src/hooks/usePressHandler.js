import { useRef, useState } from 'react';

import { reportAppError } from '../utilities/toAppError.js';
import { useErrorMessage } from './useErrorMessage.js';
import { useServices } from './useServices.js';
import { useToast } from './useToast.js';

/**
 * Wraps a control's `onPress`. While a promise that it returned is pending, `isPending` is true
 * and further presses are ignored. A rejection is shown as a toast.
 */
export const usePressHandler = onPress => {
  const { crashReporter } = useServices();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);

  const awaitResult = async result => {
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } catch (error) {
      showToast({ message: getErrorMessage(reportAppError(error, crashReporter)) });
    }
    isPendingRef.current = false;
    setIsPending(false);
  };

  const handlePress = () => {
    if (isPendingRef.current) return;
    const result = onPress();
    if (result?.then) awaitResult(result);
  };

  return { handlePress, isPending };
};
