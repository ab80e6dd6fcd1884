import { useCallback, useState } from 'react';

import { ToastContext } from '../hooks/useToast.js';
import { Toast } from './Toast.js';

/** Provides `useToast` and shows the latest toast over its children. */
export const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);
  const dismissToast = useCallback(() => setToast(null), []);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast toast={toast} onDismiss={dismissToast} />}
    </ToastContext>
  );
};
