import { getTranslator } from '../../../localization/i18n.js';
import { getAuditTargetRoute, listAuditChanges } from './describeAuditEvent.js';

const t = getTranslator('en', 'account');

const AUDITED_FIELDS = {
  abuseReports: 'status resolution',
  doctorApplications: 'status reason',
  doctors: 'verification reason',
  facilities:
    'type name address phone lat lng open24h hours specializations services priceBand verification facilityCount',
  labRequests: 'status date time scheduledAt doneAt cancelledAt cancellationReason reportRecordId',
  labTests: 'name pricePaise preparation homeCollection active',
  orders: 'status prescriptionStatus payMethod paymentStatus paymentRef refundRef batchNumbers',
  products:
    'itemCode name category composition isCompositionComplete packLabel manufacturer supplierId rxRequired drugSchedule mrpPaise discountPct stock active reason fileName created changed unchanged refused',
  reviews: 'stars text',
  serviceAreas: 'active pinCodes',
  suppliers: 'name kind active',
  tips: 'title topic isPublished',
  users: 'role',
};

describe('listAuditChanges', () => {
  test.each(Object.entries(AUDITED_FIELDS))('labels each field of %s', (targetPath, fieldNames) => {
    const after = Object.fromEntries(fieldNames.split(' ').map(name => [name, true]));

    const changes = listAuditChanges({ targetPath, before: null, after }, t);

    expect(changes.filter(({ name, label }) => label === name)).toEqual([]);
  });

  test('translates the label and both values', () => {
    const event = {
      targetPath: 'orders/order-1',
      before: { status: 'packed' },
      after: { status: 'out_for_delivery' },
    };
    const translateToBengali = getTranslator('bn', 'orders');

    expect(listAuditChanges(event, translateToBengali)).toEqual([
      {
        name: 'status',
        label: 'অবস্থা',
        before: translateToBengali('statuses.packed'),
        after: translateToBengali('statuses.out_for_delivery'),
      },
    ]);
  });

  test.each([
    ['products', { mrpPaise: 3360 }, '₹33.60'],
    ['products', { discountPct: 0 }, '0%'],
    ['products', { active: false }, 'No'],
    ['doctors', { reason: 'Wrong number: see 4.2' }, 'Wrong number: see 4.2'],
    ['labRequests', { date: '2027-01-11' }, '11 Jan 2027'],
    ['labRequests', { time: '17:30' }, '5:30 pm'],
    ['labRequests', { doneAt: Date.parse('2020-03-02T09:00+05:30') }, '2 Mar 2020, 9:00 am'],
    ['facilities', { services: ['icu', 'Helipad'] }, 'ICU, Helipad'],
    [
      'facilities',
      { hours: [{ weekdays: [1, 2], opensAt: '09:00', closesAt: '17:00' }] },
      'Mon, Tue 9:00 am – 5:00 pm',
    ],
  ])('formats a value of %s: %j', (targetPath, after, expectedText) => {
    const [change] = listAuditChanges({ targetPath, before: null, after }, t);

    expect(change.after).toBe(expectedText);
  });

  test('omits a field that is empty before and after', () => {
    const event = { targetPath: 'doctors/doctor-1', before: null, after: { reason: null } };

    expect(listAuditChanges(event, t)).toEqual([]);
  });
});

describe('getAuditTargetRoute', () => {
  test('returns the page of a document', () => {
    expect(getAuditTargetRoute('orders/order-1')).toEqual({
      name: 'DispatchOrder',
      params: { orderId: 'order-1' },
    });
  });

  test.each(['products', 'reviews/review-1'])('returns null for %s', targetPath => {
    expect(getAuditTargetRoute(targetPath)).toBeNull();
  });
});
