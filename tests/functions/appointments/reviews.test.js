import { createAppointment } from '../../../dev/seed/doctors/createAppointment.js';
import { getMondayTime, setUpClinic } from '../../support/setUpClinic.js';

const clinic = setUpClinic();

let doctor;
let patient;

const createVisit = async (status = 'completed') => {
  const fields = { doctorId: doctor.id, profileId: `${patient.id}_self`, status };
  const start = getMondayTime('07:00');
  return (await createAppointment({ ...fields, start }, clinic.services)).id;
};
const submitReview = (appointmentId, stars, user = patient) =>
  clinic.call(user, 'submitReview', { appointmentId, stars, text: 'Kind' });
const getDoctor = () => clinic.getDocument(`doctors/${doctor.id}`);

beforeEach(async () => {
  doctor = await clinic.createDoctorUser();
  patient = await clinic.createUser();
});

describe('submitReview', () => {
  test('stores a review that names no patient or appointment', async () => {
    const { reviewId } = await submitReview(await createVisit(), 4);

    expect(await clinic.listDocuments('reviews')).toEqual([
      { id: reviewId, doctorId: doctor.id, stars: 4, text: 'Kind', createdAt: expect.any(Number) },
    ]);
  });

  test('keeps the mean when reviews arrive together', async () => {
    const appointmentIds = await Promise.all([createVisit(), createVisit(), createVisit()]);

    await Promise.all([5, 4, 2].map((stars, index) => submitReview(appointmentIds[index], stars)));

    expect(await getDoctor()).toMatchObject({ ratingCount: 3, ratingAvg: 11 / 3 });
  });

  test('updates the rating in the index', async () => {
    await submitReview(await createVisit(), 4);

    expect(await clinic.listIndexEntries()).toMatchObject([{ ratingAvg: 4, ratingCount: 1 }]);
  });

  test('counts one of two concurrent reviews of an appointment', async () => {
    const appointmentId = await createVisit();

    const outcomes = await Promise.allSettled([4, 5].map(n => submitReview(appointmentId, n)));

    expect(outcomes.flatMap(({ reason }) => reason?.reason ?? [])).toEqual(['already_reviewed']);
    expect(await getDoctor()).toMatchObject({ ratingCount: 1 });
  });

  test.each([6, 0, 4.5])('refuses %d stars', async stars => {
    await expect(submitReview(await createVisit(), stars)).rejects.toMatchObject({
      reason: 'invalid_argument',
    });
  });

  test.each(['confirmed', 'no_show'])('refuses a %s appointment', async status => {
    await expect(submitReview(await createVisit(status), 4)).rejects.toMatchObject({
      reason: 'review_not_allowed',
    });
  });

  test("refuses another patient's appointment", async () => {
    await expect(
      submitReview(await createVisit(), 4, await clinic.createUser())
    ).rejects.toMatchObject({ reason: 'not_found' });
  });
});

describe('moderation', () => {
  let reviewId;
  let operator;
  const reportReview = () => clinic.call(doctor, 'reportReview', { reviewId, reason: 'Untrue' });

  beforeEach(async () => {
    operator = await clinic.createUser({ role: 'operator' });
    await submitReview(await createVisit(), 5);
    ({ reviewId } = await submitReview(await createVisit(), 1));
  });

  test('stores one report for a caller who reports twice', async () => {
    await reportReview();
    await reportReview();

    expect(await clinic.listDocuments('abuseReports')).toMatchObject([
      { kind: 'review', targetId: reviewId, reportedUserId: patient.id, status: 'open' },
    ]);
  });

  test('recomputes the rating after a removal', async () => {
    await clinic.call(operator, 'removeReview', { reviewId });

    expect(await getDoctor()).toMatchObject({ ratingCount: 1, ratingAvg: 5 });
  });

  test('subtracts once when two operators remove a review together', async () => {
    await Promise.allSettled([1, 2].map(() => clinic.call(operator, 'removeReview', { reviewId })));

    expect(await getDoctor()).toMatchObject({ ratingCount: 1 });
  });

  test('resolves the reports and writes an audit event with a removal', async () => {
    await reportReview();

    await clinic.call(operator, 'removeReview', { reviewId });

    expect(await clinic.listDocuments('abuseReports')).toMatchObject([{ status: 'resolved' }]);
    expect(await clinic.listDocuments('auditEvents')).toMatchObject([{ action: 'remove_review' }]);
  });

  test('refuses a removal by the reviewed doctor', async () => {
    await expect(clinic.call(doctor, 'removeReview', { reviewId })).rejects.toMatchObject({
      reason: 'permission_denied',
    });
  });
});
