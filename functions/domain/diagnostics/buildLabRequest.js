import { copyPatient } from '../account/profiles.js';

/**
 * Returns a new lab request. It keeps its own copy of the test, the lab, the patient and the
 * `address`, which is null for a visit to the lab.
 */
export const buildLabRequest = ({ user, profile, lab, labTest, date, address, createdAt }) => ({
  userId: user.id,
  profileId: profile.id,
  patient: copyPatient(profile),
  contact: { phone: address?.phone ?? user.phone, email: user.email },
  facilityId: lab.id,
  lab: { name: lab.name, address: lab.address, phone: lab.phone, lat: lab.lat, lng: lab.lng },
  testId: labTest.id,
  test: labTest.name,
  pricePaise: labTest.pricePaise,
  preparation: labTest.preparation,
  date,
  time: null,
  homeCollection: address !== null,
  address: address && { line: address.line, pinCode: address.pinCode },
  status: 'requested',
  cancellationReason: null,
  reportRecordId: null,
  createdAt,
  scheduledAt: null,
  doneAt: null,
  cancelledAt: null,
});
