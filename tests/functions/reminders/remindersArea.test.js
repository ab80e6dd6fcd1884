import { remindersArea } from '../../../functions/src/reminders/area.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = setUpServer();

describe('user data', () => {
  beforeEach(() =>
    server.writeDocuments({
      'reminders/own': { userId: 'owner' },
      'reminders/other': { userId: 'otherPatient' },
      'doseLogs/own': { userId: 'owner' },
      'doseLogs/other': { userId: 'otherPatient' },
    })
  );

  test('exports only the reminders and dose logs of the user', async () => {
    expect(await remindersArea.exportUserData('owner', server.services)).toEqual({
      reminders: [{ id: 'own', userId: 'owner' }],
      doseLogs: [{ id: 'own', userId: 'owner' }],
    });
  });

  test('deletes only the reminders and dose logs of the user', async () => {
    await remindersArea.deleteUserData('owner', server.services);

    expect(await server.listIds('reminders')).toEqual(['other']);
    expect(await server.listIds('doseLogs')).toEqual(['other']);
  });
});

test('deletes a dose log after 90 days', async () => {
  server.setTime(Date.parse('2027-04-01T08:00:00+05:30'));
  await server.writeDocuments({
    'doseLogs/day90': { date: '2027-01-01' },
    'doseLogs/day91': { date: '2026-12-31' },
  });

  await remindersArea.jobs.deleteExpiredDoseLogs.run(server.services);

  expect(await server.listIds('doseLogs')).toEqual(['day90']);
});
