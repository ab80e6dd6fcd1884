import fc from 'fast-check';

import { countPacks, planOrder } from './planOrder.js';

const buildItem = fields => ({
  productId: 'telvora',
  name: 'Telvora 40',
  doseAmount: 1,
  doseUnit: 'tablet',
  times: ['08:00', '20:00'],
  dayCount: 5,
  ...fields,
});

const strip = { id: 'telvora', packSize: 10, packUnit: 'tablet', stock: 50, active: true };

describe('countPacks', () => {
  test.each([
    [{ dayCount: 5 }, strip, 1],
    [{ dayCount: 6 }, strip, 2],
    [{ doseAmount: 0.5, dayCount: 30 }, strip, 3],
    [{ doseAmount: 5, doseUnit: 'ml', dayCount: 7 }, { packSize: 60, packUnit: 'ml' }, 2],
    [{ doseAmount: 1.1, doseUnit: 'ml', dayCount: 50 }, { packSize: 110, packUnit: 'ml' }, 1],
    [{ doseAmount: 2, doseUnit: 'drop', dayCount: 30 }, { packSize: 5, packUnit: 'ml' }, 2],
    [{ doseAmount: 2, doseUnit: 'puff', dayCount: 60 }, { packSize: 200, packUnit: 'dose' }, 2],
    [{ doseUnit: 'application' }, { packSize: 15, packUnit: 'g' }, null],
    [{ doseAmount: 10, doseUnit: 'unit' }, { packSize: 1, packUnit: 'unit' }, null],
    [{}, { packSize: null, packUnit: null }, null],
  ])('counts %j twice a day from %j as %s', (fields, product, expectedCount) => {
    expect(countPacks([buildItem(fields)], product)).toBe(expectedCount);
  });

  test('covers the course with less than one pack to spare', () => {
    const count = fc.integer({ min: 1, max: 365 });
    fc.assert(
      fc.property(count, count, (dayCount, packSize) => {
        const packCount = countPacks([buildItem({ dayCount })], { ...strip, packSize });
        const spareCount = packCount * packSize - 2 * dayCount;
        return spareCount >= 0 && spareCount < packSize;
      })
    );
  });
});

describe('planOrder', () => {
  test.each([
    [null, { dayCount: 30 }, {}, 6],
    ['over_limit', { dayCount: 90 }, {}, 10],
    ['low_stock', { dayCount: 30 }, { stock: 4 }, 4],
    ['out_of_stock', {}, { stock: 0 }, 0],
    ['unavailable', {}, { active: false }, 0],
    ['unavailable', {}, { drugSchedule: 'X' }, 0],
    ['not_in_catalogue', { productId: null }, {}, 0],
    ['unknown_quantity', { doseUnit: 'application' }, {}, 1],
  ])('reports %s for the item %j and the product %j', (issue, item, product, quantity) => {
    expect(planOrder([buildItem(item)], [{ ...strip, ...product }])).toMatchObject([
      { name: 'Telvora 40', issue, quantity },
    ]);
  });

  test('does not substitute another product for a missing one', () => {
    expect(planOrder([buildItem()], [{ ...strip, id: 'telmisure' }])).toMatchObject([
      { product: null, quantity: 0, issue: 'unavailable' },
    ]);
  });

  test('sums the steps of a taper into one line', () => {
    const steps = [buildItem({ dayCount: 7 }), buildItem({ dayCount: 6, times: ['08:00'] })];

    expect(planOrder(steps, [strip])).toMatchObject([{ quantity: 2 }]);
  });
});
