import { randomUUID } from 'node:crypto';

import { isActiveAppointment } from '@kushal/domain/appointments/appointmentRules.js';
import { groupBy } from '@kushal/domain/common/groupBy.js';
import { DAY_MS, getKolkataInstant } from '@kushal/domain/common/time.js';
import { unpackFreeSlots } from '@kushal/domain/doctors/freeSlots.js';
import { calculateBill } from '@kushal/domain/orders/pricing.js';

import { createAppointment } from '../../../dev/seed/doctors/createAppointment.js';
import { createDoctor } from '../../../dev/seed/doctors/createDoctor.js';
import { buildSessions } from '../../../dev/seed/doctors/sampleDoctors.js';
import { createRandom } from '../../support/createRandom.js';
import { setUpOrders } from '../../support/setUpOrders.js';
import { TEST_START_TIME } from '../../support/setUpServer.js';

const server = setUpOrders();

const USER_COUNT = 200;
const DOCTOR_COUNT = 10;
const TEST_TIMEOUT_MS = 600000;

/** 200 users ask for about 800 units and 200 slots, so both run out. */
const PRODUCTS = Array.from({ length: 20 }, (_, index) => ({
  id: `product-${index}`,
  mrpPaise: 3333 + 1717 * index,
  discountPct: index,
  stock: 20 + index,
}));
const SLOT_STARTS = ['10:00', '10:20', '10:40', '11:00', '11:20', '11:40'].map(time =>
  getKolkataInstant('2027-01-12', time)
);
const EXPECTED_REFUSALS = { placeOrder: 'items_unavailable', bookAppointment: 'slot_taken' };

const sum = values => values.reduce((total, value) => total + value, 0);

const createDoctorUser = async () => {
  const { id } = await server.createUser();
  return createDoctor({ id, template: buildSessions([2], '10:00-12:00') }, server.services);
};

/** Creates a patient who has a completed appointment to review. */
const createPatient = async (index, doctors) => {
  const user = await server.createPatient(`user-${index}`);
  const visit = await createAppointment(
    {
      doctorId: doctors[index % DOCTOR_COUNT].id,
      profileId: `${user.id}_self`,
      start: TEST_START_TIME - DAY_MS,
      status: 'completed',
    },
    server.services
  );
  return { user, visit, random: createRandom(index) };
};

const orderProducts = async ({ user, random }, call) => {
  const products = new Set([random.drawItem(PRODUCTS), random.drawItem(PRODUCTS)]);
  const lines = [...products].map(product => ({ ...product, qty: random.drawInteger(1, 3) }));
  const isCancelled = random.drawFraction() < 0.3;
  const result = await call('placeOrder', {
    idempotencyKey: randomUUID(),
    lines: lines.map(({ id, qty }) => ({ productId: id, qty })),
    addressId: `${user.id}-address`,
    prescriptionRecordId: null,
    payMethod: 'cod',
    expectedTotalPaise: calculateBill(lines).totalPaise,
  });
  if (result && isCancelled) await call('cancelOrder', { orderId: result.order.id });
};

const bookSlot = async ({ user, random }, call, doctors) => {
  const isCancelled = random.drawFraction() < 0.3;
  const result = await call('bookAppointment', {
    doctorId: random.drawItem(doctors).id,
    start: random.drawItem(SLOT_STARTS),
    mode: 'clinic',
    profileId: `${user.id}_self`,
    reason: '',
    idempotencyKey: randomUUID(),
  });
  if (result && isCancelled) await call('cancelAppointment', result);
};

const reviewVisit = ({ visit, random }, call) =>
  call('submitReview', { appointmentId: visit.id, stars: random.drawInteger(1, 5), text: '' });

const ACTIVITIES = [orderProducts, bookSlot, reviewVisit];

/** Runs every patient at once. Resolves to the count of each `<callable> <outcome>`. */
const runPatients = async (patients, doctors) => {
  const counts = {};
  const runPatient = async (patient, index) => {
    const call = async (name, data) => {
      const [{ value, reason: error }] = await Promise.allSettled([
        server.call(patient.user, name, data),
      ]);
      const key = `${name} ${error ? (error.reason ?? error.message) : 'ok'}`;
      counts[key] = (counts[key] ?? 0) + 1;
      return value;
    };
    // Each patient starts at another activity, so that all kinds overlap.
    for (const offset of ACTIVITIES.keys()) {
      await ACTIVITIES[(index + offset) % ACTIVITIES.length](patient, call, doctors);
    }
  };
  await Promise.all(patients.map(runPatient));
  return counts;
};

const assertStockIsConserved = async orders => {
  const soldItems = orders
    .filter(({ status }) => status !== 'cancelled')
    .flatMap(({ items }) => items);
  for (const { id, stock: initialStock } of PRODUCTS) {
    const stock = await server.getStock(id);
    const soldCount = sum(
      soldItems.filter(({ productId }) => productId === id).map(({ qty }) => qty)
    );
    expect(stock).toBeGreaterThanOrEqual(0);
    expect(stock + soldCount).toBe(initialStock);
  }
};

const assertTotalsEqualLines = orders =>
  orders.forEach(({ items, totalPaise }) => {
    const lineTotals = items.map(({ productId, qty }) => {
      const { mrpPaise, discountPct } = PRODUCTS.find(({ id }) => id === productId);
      return Math.round((mrpPaise * (100 - discountPct)) / 100) * qty;
    });
    expect(totalPaise).toBe(sum(lineTotals));
  });

const assertSlotsAreHeldOnce = async (appointments, doctors) => {
  const activeAppointments = appointments.filter(isActiveAppointment);
  const bookedSlots = (await server.listDocuments('slots')).filter(({ booked }) => booked);
  expect(groupBy(activeAppointments, ({ slotId }) => slotId)).toHaveLength(
    activeAppointments.length
  );
  expect(activeAppointments.map(({ slotId }) => slotId).sort()).toEqual(
    bookedSlots.map(({ id }) => id).sort()
  );
  doctors.forEach(({ id, freeSlots }) => {
    const offeredStarts = unpackFreeSlots(freeSlots).map(({ start }) => start);
    const bookedStarts = bookedSlots
      .filter(({ doctorId }) => doctorId === id)
      .map(({ start }) => start);
    expect(SLOT_STARTS.filter(start => offeredStarts.includes(start))).toEqual(
      SLOT_STARTS.filter(start => !bookedStarts.includes(start))
    );
  });
};

const assertRatingsEqualMeans = (doctors, reviews) =>
  doctors.forEach(({ id, ratingAvg, ratingCount }) => {
    const stars = reviews.filter(({ doctorId }) => doctorId === id).map(review => review.stars);
    expect(ratingCount).toBe(stars.length);
    expect(ratingAvg).toBeCloseTo(sum(stars) / stars.length, 5);
  });

test(
  '200 concurrent users keep stock, slots, totals and ratings consistent',
  async () => {
    await Promise.all(PRODUCTS.map(({ id, ...fields }) => server.writeProduct(id, fields)));
    const initialDoctors = await Promise.all(
      Array.from({ length: DOCTOR_COUNT }, createDoctorUser)
    );
    const patients = await Promise.all(
      Array.from({ length: USER_COUNT }, (_, index) => createPatient(index, initialDoctors))
    );

    const counts = await runPatients(patients, initialDoctors);

    const [orders, appointments, doctors, reviews] = await Promise.all(
      ['orders', 'appointments', 'doctors', 'reviews'].map(name => server.listDocuments(name))
    );
    expect(
      Object.keys(counts)
        .filter(key => !key.endsWith(' ok'))
        .sort()
    ).toEqual(
      Object.entries(EXPECTED_REFUSALS)
        .map(entry => entry.join(' '))
        .sort()
    );
    expect([orders.length, appointments.length - USER_COUNT, reviews.length]).toEqual([
      counts['placeOrder ok'],
      counts['bookAppointment ok'],
      USER_COUNT,
    ]);
    await assertStockIsConserved(orders);
    assertTotalsEqualLines(orders);
    await assertSlotsAreHeldOnce(appointments, doctors);
    assertRatingsEqualMeans(doctors, reviews);
  },
  TEST_TIMEOUT_MS
);
