import account from './account.json';
import appointments from './appointments.json';
import catalogue from './catalogue.json';
import chat from './chat.json';
import common from './common.json';
import diagnostics from './diagnostics.json';
import doctors from './doctors.json';
import facilities from './facilities.json';
import inventory from './inventory.json';
import orders from './orders.json';
import prescriptions from './prescriptions.json';
import records from './records.json';
import reminders from './reminders.json';
import tips from './tips.json';
import video from './video.json';

export const enStrings = {
  common,
  account,
  appointments,
  catalogue,
  chat,
  diagnostics,
  doctors,
  facilities,
  inventory,
  orders,
  prescriptions,
  records,
  reminders,
  tips,
  video,
};
