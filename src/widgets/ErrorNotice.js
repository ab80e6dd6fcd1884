import { useErrorMessage } from '../hooks/useErrorMessage.js';
import { Notice } from './Notice.js';

/** The translated message of `error`, or nothing when there is no error. */
export const ErrorNotice = ({ error, children }) => {
  const getErrorMessage = useErrorMessage();
  if (!error) return null;

  return (
    <Notice tone="error" message={getErrorMessage(error)}>
      {children}
    </Notice>
  );
};
