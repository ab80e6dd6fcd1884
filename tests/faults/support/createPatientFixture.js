import { randomUUID } from 'node:crypto';

import { addDays, getKolkataDate, getKolkataInstant } from '@kushal/domain/common/time.js';

import { buildSessions } from '../../../dev/seed/doctors/sampleDoctors.js';
import { buildTestAddress } from '../../support/buildTestAddress.js';
import { buildTestProduct } from '../../support/buildTestProduct.js';
import { createClinicFixtures } from '../../support/createClinicFixtures.js';

export const INITIAL_STOCK = 500;

const PRODUCT_COUNT = 4;

/** Creates a patient with an address, and a doctor and products that no other test uses. */
export const createPatientFixture = async server => {
  const template = buildSessions([0, 1, 2, 3, 4, 5, 6], '10:00-11:00');
  const [user, doctor] = await Promise.all([
    server.createUser(),
    createClinicFixtures(server).createDoctorUser({ template, autoConfirm: true }),
  ]);
  const products = Array.from({ length: PRODUCT_COUNT }, (_, index) => ({
    ...buildTestProduct({ name: `Faultex ${index}`, stock: INITIAL_STOCK }),
    id: randomUUID(),
  }));
  const addressId = randomUUID();
  await server.writeDocuments({
    ...Object.fromEntries(products.map(({ id, ...fields }) => [`products/${id}`, fields])),
    [`addresses/${addressId}`]: buildTestAddress({ userId: user.id }),
  });
  const slotStarts = [2, 3, 4, 5].map(dayCount =>
    getKolkataInstant(addDays(getKolkataDate(Date.now()), dayCount), '10:00')
  );
  const profileId = `${user.id}_self`;

  return {
    user,
    doctor,
    products,
    addressId,
    profileId,
    slotStarts,
    participants: { patientUserId: user.id, doctorId: doctor.id },
    buildBooking: start => ({ doctorId: doctor.id, start, mode: 'clinic', profileId, reason: '' }),
  };
};
