import { randomUUID } from 'node:crypto';

import { clearDatabase } from '../../dev/clearDatabase.js';
import { createDevServerServices } from '../../dev/createDevServerServices.js';
import { getPorts } from '../../dev/environment.js';
import { saveIndexUsage } from '../../dev/servers/indexUsage.js';
import { createMemoryPushGateway } from '../../dev/standIns/createMemoryPushGateway.js';
import { createServerDriver } from './createServerDriver.js';

/** The clock's value at the start of each test: Monday 11 January 2027, 08:00 in Kolkata. */
export const TEST_START_TIME = Date.parse('2027-01-11T08:00:00+05:30');

const createRecordingServices = () => {
  const sentMails = [];
  const sentMessages = [];
  return {
    mailer: { sentMails, sendMail: jest.fn(async mail => sentMails.push(mail)) },
    smsGateway: { sentMessages, sendMessage: jest.fn(async sms => sentMessages.push(sms)) },
    pushGateway: createMemoryPushGateway(),
    logger: { info: jest.fn(), warn: jest.fn(), error: jest.fn() },
  };
};

/**
 * Gives a test file its own database in the Firestore emulator. Before each test the database is
 * emptied, and the clock and the recording services are reset.
 */
export const setUpServer = () => {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  let currentTime;
  const baseServices = createDevServerServices({ projectId, clock: { now: () => currentTime } });
  const services = { ...baseServices };
  const { firestore } = services;

  beforeEach(async () => {
    currentTime = TEST_START_TIME;
    Object.assign(services, baseServices, createRecordingServices());
    await clearDatabase(projectId);
  });

  afterAll(() => Promise.all([saveIndexUsage(projectId, getPorts()), firestore.terminate()]));

  return {
    ...createServerDriver(services),
    projectId,
    setTime: instant => {
      currentTime = instant;
    },
  };
};
