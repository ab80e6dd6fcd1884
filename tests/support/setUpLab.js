import { buildTestFacility } from './buildTestFacility.js';
import { setUpServer } from './setUpServer.js';

const TEST_FIELDS = {
  name: 'Lipid profile',
  pricePaise: 60000,
  preparation: 'Fast for 10 hours.',
  homeCollection: true,
  active: true,
};

export const HOME_COLLECTION = { homeCollection: true, addressId: 'home' };

/** Sets up a server with a verified lab, its test `lipid`, a patient and an operator. */
export const setUpLab = () => {
  const server = setUpServer();
  const users = {};

  const saveTest = (fields, ids) =>
    server.call(users.operator, 'saveLabTest', {
      testId: 'lipid',
      facilityId: 'lab',
      ...ids,
      fields: { ...TEST_FIELDS, ...fields },
    });

  beforeEach(async () => {
    users.patient = await server.createUser({ id: 'patient-id', phone: '+919000000011' });
    users.operator = await server.createUser({ role: 'operator', name: 'Sohini Pal' });
    await server.writeDocuments({
      'facilities/lab': buildTestFacility({ type: 'lab', name: 'Sample Lab' }),
      'serviceAreas/700019': { pinCode: '700019', active: true },
      'addresses/home': {
        userId: 'patient-id',
        line: '14 Dover Lane',
        pinCode: '700019',
        phone: '+919000000012',
      },
    });
    await saveTest();
  });

  return {
    server,
    users,
    saveTest,
    getRequest: () => server.getDocument('labRequests/request'),
    requestVisit: fields =>
      server.call(users.patient, 'requestLabVisit', {
        requestId: 'request',
        testId: 'lipid',
        expectedPricePaise: TEST_FIELDS.pricePaise,
        profileId: 'patient-id_self',
        date: '2027-01-11',
        homeCollection: false,
        addressId: null,
        ...fields,
      }),
  };
};
