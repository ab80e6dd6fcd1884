import { ACCOUNT_ROUTES } from '../routes/account.js';
import { APPOINTMENT_ROUTES } from '../routes/appointments.js';
import { CATALOGUE_ROUTES } from '../routes/catalogue.js';
import { CHAT_ROUTES } from '../routes/chat.js';
import { DOCTOR_ROUTES } from '../routes/doctors.js';
import { INVENTORY_ROUTES } from '../routes/inventory.js';
import { ORDER_ROUTES } from '../routes/orders.js';
import { RECORD_ROUTES } from '../routes/records.js';

/** Each role's tabs in order, from route name to icon. The label is `tabs.<route name>`. */
export const TAB_ICONS_BY_ROLE = {
  patient: {
    [ACCOUNT_ROUTES.HOME]: 'home',
    [CATALOGUE_ROUTES.MEDICINES]: 'pill',
    [DOCTOR_ROUTES.DOCTORS]: 'stethoscope',
    [RECORD_ROUTES.RECORDS]: 'file-document-outline',
    [ACCOUNT_ROUTES.ACCOUNT]: 'account-outline',
  },
  doctor: {
    [APPOINTMENT_ROUTES.DOCTOR_DASHBOARD]: 'calendar-today',
    [DOCTOR_ROUTES.SLOTS]: 'clock-outline',
    [CHAT_ROUTES.DOCTOR_CHATS]: 'chat-outline',
    [ACCOUNT_ROUTES.ACCOUNT]: 'account-outline',
  },
  operator: {
    [ORDER_ROUTES.DISPATCH_BOARD]: 'package-variant-closed',
    [DOCTOR_ROUTES.VERIFICATION]: 'check-decagram-outline',
    [INVENTORY_ROUTES.INVENTORY]: 'pill',
    [ACCOUNT_ROUTES.OPERATOR_MORE]: 'dots-horizontal',
  },
};

/** Returns the roles that have the tab `routeName`. It is empty for a stack screen. */
export const listTabRoles = routeName =>
  Object.keys(TAB_ICONS_BY_ROLE).filter(role => routeName in TAB_ICONS_BY_ROLE[role]);
