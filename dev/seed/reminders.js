import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kushal/domain/common/time.js';
import { buildReminder } from '@kushal/domain/reminders/buildReminder.js';
import { listDosesInRange } from '@kushal/domain/reminders/doses.js';
import { WEEKDAYS } from '@kushal/domain/reminders/limits.js';
import { getLocalDate } from '@kushal/domain/reminders/localTime.js';

import { LOGINS, SAMPLE_IDS } from '../logins.js';
import { writeDocuments } from './writeDocuments.js';

const HISTORY_DAY_COUNT = 26;

const FORMS = {
  'sample-reminder-glucorin': {
    label: 'Glucorin 500',
    productId: 'sample-glucorin-500',
    times: ['08:00', '20:00'],
  },
  'sample-reminder-amlodipine': { label: 'Amlodipine 5 mg', times: ['08:00'], foodTiming: 'any' },
  'sample-reminder-telvora': {
    profileId: SAMPLE_IDS.parentProfile,
    label: 'Telvora 40',
    productId: 'sample-telvora-40',
    times: ['09:30'],
    // Lasts for the history and four more days, so the refill notice shows.
    tabletCount: HISTORY_DAY_COUNT + 3,
  },
  'sample-reminder-vitamin-d': {
    label: 'Vitamin D3',
    form: 'capsule',
    dose: '1 capsule',
    times: ['13:30'],
    days: [3],
  },
};

const buildSampleReminder = (id, fields, createdAt) =>
  buildReminder({
    id,
    userId: LOGINS.patient.id,
    now: createdAt,
    form: {
      profileId: SAMPLE_IDS.selfProfile,
      productId: null,
      form: 'tablet',
      dose: '1 tablet',
      foodTiming: 'after',
      days: WEEKDAYS,
      startDate: getLocalDate(createdAt),
      endDate: null,
      tabletCount: null,
      tabletsPerDose: 1,
      ...fields,
    },
  });

export const seedReminders = async ({ firestore, clock }) => {
  const now = clock.now();
  const createdAt = now - HISTORY_DAY_COUNT * DAY_MS;
  const reminders = Object.entries(FORMS).map(([id, fields]) =>
    buildSampleReminder(id, fields, createdAt)
  );
  const answeredDoses = listDosesInRange(reminders, createdAt, now - HOUR_MS).filter(
    (dose, index) => index % 37 !== 11
  );

  await writeDocuments(firestore, {
    ...Object.fromEntries(reminders.map(({ id, ...fields }) => [`reminders/${id}`, fields])),
    ...Object.fromEntries(
      answeredDoses.map(({ id, reminder, date, time, dueAt }, index) => [
        `doseLogs/${id}`,
        {
          userId: reminder.userId,
          reminderId: reminder.id,
          date,
          time,
          status: index % 43 === 25 && !reminder.supply ? 'skipped' : 'taken',
          answeredAt: dueAt + 4 * MINUTE_MS,
          snoozedUntil: null,
        },
      ])
    ),
  });
};
