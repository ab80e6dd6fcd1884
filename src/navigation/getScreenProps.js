import { AccountGate } from './AccountGate.js';

const renderInsideGate = ({ children }) => <AccountGate>{children}</AccountGate>;

/** Converts an entry of SCREENS to the props of a navigator's Screen. */
export const getScreenProps = ({ name, access, getComponent }) => ({
  name,
  getComponent,
  layout: access === 'public' ? undefined : renderInsideGate,
});
