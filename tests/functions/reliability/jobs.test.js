import { DAY_MS, HOUR_MS } from '@kushal/domain/common/time.js';

import { createAppointment } from '../../../dev/seed/doctors/createAppointment.js';
import { createDoctor } from '../../../dev/seed/doctors/createDoctor.js';
import { buildSessions } from '../../../dev/seed/doctors/sampleDoctors.js';
import { JOBS } from '../../../functions/src/areas.js';
import { createTestRecord } from '../../support/createTestRecord.js';
import { setUpOrders } from '../../support/setUpOrders.js';
import { TEST_START_TIME } from '../../support/setUpServer.js';
import { readAllDocuments } from '../../support/readAllDocuments.js';

const server = setUpOrders();

const RUN_TIME = TEST_START_TIME + 2 * DAY_MS;

const createDoctorUser = async id => {
  await server.createUser({ id });
  const template = buildSessions([0, 1, 2, 3, 4, 5, 6], '08:00-09:00');
  return createDoctor({ id, template }, server.services);
};

const createRequest = (id, start) =>
  createAppointment(
    { id, doctorId: 'doctor', profileId: 'patient_self', start, status: 'requested' },
    server.services
  );

/** For each job, `arrange` creates work that is due at RUN_TIME, and `assert` checks its result. */
const SCENARIOS = {
  cancelUnpaidOrders: {
    arrange: async () => {
      await server.placeOrder({ payMethod: 'online', qty: 2 });
      await server.placeOrder({ payMethod: 'cod', qty: 3 });
    },
    assert: async () => {
      expect(await server.getStock()).toBe(27);
      expect(server.listNotificationTypes().slice(2)).toEqual(['order_payment_timeout']);
    },
  },

  declineExpiredRequests: {
    arrange: async () => {
      await createDoctorUser('doctor');
      await createRequest('expired', RUN_TIME);
      await createRequest('open', RUN_TIME + DAY_MS);
    },
    assert: async () => {
      expect(await server.listDocuments('appointments')).toMatchObject([
        { id: 'expired', status: 'declined' },
        { id: 'open', status: 'requested' },
      ]);
      expect(server.listNotificationTypes()).toEqual(['declined']);
    },
  },

  fillSlots: {
    arrange: async () => {
      await createDoctorUser('doctor');
      await createRequest('held', RUN_TIME + DAY_MS);
    },
    assert: async documentsBefore => {
      const slots = await server.listDocuments('slots');
      const pathsBefore = Object.keys(documentsBefore).filter(path => path.startsWith('slots/'));
      expect(slots).toHaveLength(pathsBefore.length + 2 * 3);
      expect(slots.filter(({ booked }) => booked)).toMatchObject([{ start: RUN_TIME + DAY_MS }]);
    },
  },

  deleteIncompleteUploads: {
    arrange: async () => {
      const { id, fileIds } = await createTestRecord({ userId: 'patient' }, server.services);
      const upload = { userId: 'patient', recordId: id, pendingSince: new Date(TEST_START_TIME) };
      await server.updateDocument(`files/${fileIds[0]}`, upload);
      await server.writeDocuments({ 'files/abandoned': upload });
    },
    assert: async () => {
      const [{ fileIds }] = await server.listDocuments('records');
      expect(await server.listDocuments('files')).toMatchObject([{ id: fileIds[0] }]);
      expect(await server.listDocuments(`files/${fileIds[0]}/chunks`)).toHaveLength(1);
    },
  },

  deleteExpiredDoseLogs: {
    arrange: () =>
      server.writeDocuments({
        'doseLogs/old': { date: '2026-01-01' },
        'doseLogs/recent': { date: '2027-01-01' },
      }),
    assert: async () =>
      expect(await server.listDocuments('doseLogs')).toMatchObject([{ id: 'recent' }]),
  },

  deleteExpiredSignals: {
    arrange: () =>
      server.writeDocuments({
        'callSignals/closed': { closesAt: RUN_TIME - HOUR_MS },
        'callSignals/open': { closesAt: RUN_TIME + HOUR_MS },
      }),
    assert: async () =>
      expect(await server.listDocuments('callSignals')).toMatchObject([{ id: 'open' }]),
  },
};

test('every job has a scenario', () => {
  expect(Object.keys(SCENARIOS).sort()).toEqual(Object.keys(JOBS).sort());
});

describe.each(Object.keys(JOBS))('%s', name => {
  const runJob = () => JOBS[name].run(server.services);
  let documentsBefore;

  beforeEach(async () => {
    await SCENARIOS[name].arrange();
    server.setTime(RUN_TIME);
    documentsBefore = await readAllDocuments(server.services.firestore);
  });

  test('changes nothing in a second run', async () => {
    await runJob();
    const documents = await readAllDocuments(server.services.firestore);

    await runJob();

    expect(await readAllDocuments(server.services.firestore)).toEqual(documents);
    await SCENARIOS[name].assert(documentsBefore);
  });

  test('has its effect once in two simultaneous runs', async () => {
    await Promise.all([runJob(), runJob()]);

    await SCENARIOS[name].assert(documentsBefore);
    expect(server.services.logger.error).not.toHaveBeenCalled();
  });
});

describe('a document on which a job fails', () => {
  const breakSchedule = doctorId =>
    server.updateDocument(`slotTemplates/${doctorId}`, { template: null });

  test('does not keep later requests from being declined', async () => {
    await Promise.all([createDoctorUser('broken'), createDoctorUser('doctor')]);
    await createAppointment(
      { doctorId: 'broken', profileId: 'patient_self', start: RUN_TIME - 1, status: 'requested' },
      server.services
    );
    await createRequest('later', RUN_TIME);
    await breakSchedule('broken');
    server.setTime(RUN_TIME);

    await JOBS.declineExpiredRequests.run(server.services);

    expect((await server.getDocument('appointments/later')).status).toBe('declined');
    expect(server.services.logger.error).toHaveBeenCalledTimes(1);
  });

  test('does not keep later doctors from getting slots', async () => {
    const [, doctor] = await Promise.all([createDoctorUser('broken'), createDoctorUser('doctor')]);
    await breakSchedule('broken');
    server.setTime(RUN_TIME);

    await JOBS.fillSlots.run(server.services);

    const { slotsFilledUntil } = await server.getDocument('doctors/doctor');
    expect(slotsFilledUntil).not.toBe(doctor.slotsFilledUntil);
    expect(server.services.logger.error).toHaveBeenCalledTimes(1);
  });
});
