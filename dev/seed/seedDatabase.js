import { seedAccount } from './account.js';
import { seedAppointments } from './appointments.js';
import { seedCatalogue } from './catalogue.js';
import { seedChat } from './chat.js';
import { seedDiagnostics } from './diagnostics.js';
import { seedDoctors } from './doctors.js';
import { seedFacilities } from './facilities.js';
import { seedOrders } from './orders.js';
import { seedPrescriptions } from './prescriptions.js';
import { seedRecords } from './records.js';
import { seedReminders } from './reminders.js';
import { seedTips } from './tips.js';

/** A seed may refer to the documents of the seeds before it. */
const SEEDS = [
  seedAccount,
  seedCatalogue,
  seedDoctors,
  seedRecords,
  seedAppointments,
  seedPrescriptions,
  seedChat,
  seedOrders,
  seedReminders,
  seedFacilities,
  seedDiagnostics,
  seedTips,
];

/** Writes the fictional sample data, unless the database already has a user. */
export const seedDatabase = async services => {
  const users = await services.firestore.collection('users').limit(1).get();
  if (!users.empty) return;
  for (const seed of SEEDS) await seed(services);
};
