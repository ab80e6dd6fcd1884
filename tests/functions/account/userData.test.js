import { LOGINS } from '../../../dev/logins.js';
import { seedDatabase } from '../../../dev/seed/seedDatabase.js';
import { setUpServer } from '../../support/setUpServer.js';
import { readAllDocuments } from '../../support/readAllDocuments.js';

const server = setUpServer();

/** Returns each document of the database as one line of text: its path, then its fields. */
const listDocumentTexts = async () =>
  Object.entries(await readAllDocuments(server.services.firestore)).map(
    ([path, fields]) => `${path} ${JSON.stringify(fields)}`
  );

/** The id sample-doctor is a prefix of other ids, such as sample-doctor-01. */
const containsValue = (text, value) => text.replaceAll(`${value}-`, '').includes(value);

const findPaths = async values =>
  (await listDocumentTexts())
    .filter(text => values.some(value => containsValue(text, value)))
    .map(text => text.split(' ')[0]);

beforeEach(async () => {
  // The Auth emulator is shared with other test files, which sign in as the sample users.
  server.services.auth = { deleteUsers: jest.fn() };
  await seedDatabase(server.services);
});

describe.each(['patient', 'doctor', 'operator'])(
  'deleting the account of the sample %s',
  loginName => {
    const login = LOGINS[loginName];

    test('leaves the id and the e-mail address in no document', async () => {
      await server.call(login, 'deleteMyAccount');

      expect(await findPaths([login.id, login.email])).toEqual([]);
    });
  }
);

test('a deleted patient’s name and phone remain only in retained orders', async () => {
  const { patient } = LOGINS;

  await server.call(patient, 'deleteMyAccount');

  const collectionNames = (await findPaths([patient.name, patient.phone, 'Mishti'])).map(
    path => path.split('/')[0]
  );
  expect(new Set(collectionNames)).toEqual(new Set(['orders']));
});

test('deletion removes the Firebase Authentication user', async () => {
  await server.call(LOGINS.newPatient, 'deleteMyAccount');

  expect(server.services.auth.deleteUsers).toHaveBeenCalledWith([LOGINS.newPatient.id]);
});

test('deleting an empty account changes no other user’s documents', async () => {
  const isOtherUsers = text => !text.includes(LOGINS.newPatient.id);
  const expectedTexts = (await listDocumentTexts()).filter(isOtherUsers);

  await server.call(LOGINS.newPatient, 'deleteMyAccount');

  expect(await listDocumentTexts()).toEqual(expectedTexts);
});

test('a deleted user’s token is refused', async () => {
  await server.call(LOGINS.newPatient, 'deleteMyAccount');

  await expect(server.call(LOGINS.newPatient, 'exportMyData')).rejects.toMatchObject({
    reason: 'unauthenticated',
  });
});

test('an export holds the user’s documents from every area', async () => {
  const exportedData = await server.call(LOGINS.patient, 'exportMyData');

  const filledNames = Object.keys(exportedData).filter(name => exportedData[name].length > 0);
  expect(filledNames).toEqual(
    expect.arrayContaining([
      'users',
      'profiles',
      'addresses',
      'orders',
      'appointments',
      'records',
      'reminders',
      'messages',
      'labRequests',
    ])
  );
});

test('an export holds nothing of another patient', async () => {
  const exportedData = await server.call(LOGINS.newPatient, 'exportMyData');

  expect(JSON.stringify(exportedData)).not.toContain(LOGINS.patient.id);
});
