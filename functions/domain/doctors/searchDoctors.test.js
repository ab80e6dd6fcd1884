import { getKolkataInstant } from '../common/time.js';
import { packIndexEntry, unpackIndexShards } from './doctorIndex.js';
import { listLocalities, searchDoctors } from './searchDoctors.js';

const NOW = getKolkataInstant('2027-01-11', '12:00');

const buildEntry = ([name, specialization, clinicLocality, lat, fee, ratingAvg, date, times]) => {
  const freeSlots = date ? [{ date, times, mode: 'clinic', emergency: false }] : [];
  const fields = { lng: 88.36, feePaise: fee * 100, ratingCount: 1, freeSlots };
  return [
    name,
    packIndexEntry({ name, specialization, clinicLocality, lat, ratingAvg, ...fields }, NOW),
  ];
};

const ROWS = [
  ['Ananya Sen', 'cardiologist', 'Gariahat', 22.52, 700, 4.8, '2027-01-12', '10:00'],
  ['Subir Sengupta', 'dentist', 'Salt Lake', 22.59, 300, 3.9, '2027-01-11', '10:00 17:00'],
  ['Farida Molla', 'cardiologist', 'salt lake', 22.58, 1200, 4.2, '2027-01-11', '10:00 12:20'],
  ['Joseph Gomes', 'dentist', 'Behala', 22.49, 500, 0],
];
const entries = unpackIndexShards([{ entries: Object.fromEntries(ROWS.map(buildEntry)) }]);

const listFirstNames = criteria =>
  searchDoctors(entries, criteria, {
    now: NOW,
    position: { lat: 22.6, lng: 88.36 },
    specializationTerms: { cardiologist: 'Cardiologist heart হৃদরোগ' },
  }).map(({ name }) => name.split(' ')[0]);

test.each([
  [{ text: 'Dr. sen' }, ['Subir', 'Ananya']],
  [{ text: 'heart gariahat' }, ['Ananya']],
  [{ text: 'হৃদ' }, ['Farida', 'Ananya']],
  [{ text: 'ফরিদা' }, ['Farida']],
  [{ text: 'shubir' }, ['Subir']],
  [{ text: 'sun' }, []],
  [{ text: '(*' }, []],
  [{ specialization: 'dentist' }, ['Subir', 'Joseph']],
  [{ locality: 'Salt Lake' }, ['Subir', 'Farida']],
  [{ minFeePaise: 50000, maxFeePaise: 70000 }, ['Ananya', 'Joseph']],
  [{ minRating: 4 }, ['Farida', 'Ananya']],
  [{ isAvailableToday: true }, ['Subir']],
  [{ specialization: 'cardiologist', locality: 'Salt Lake', minRating: 4 }, ['Farida']],
])('filters by %j', (criteria, expectedNames) => {
  expect(listFirstNames(criteria)).toEqual(expectedNames);
});

test.each([
  ['distance', ['Subir', 'Farida', 'Ananya', 'Joseph']],
  ['fee', ['Subir', 'Joseph', 'Ananya', 'Farida']],
  ['rating', ['Ananya', 'Farida', 'Subir', 'Joseph']],
  ['nextSlot', ['Subir', 'Ananya', 'Farida', 'Joseph']],
])('sorts by %s', (sortOrder, expectedNames) => {
  expect(listFirstNames({ sortOrder })).toEqual(expectedNames);
});

test('sorts a doctor with a break at noon by the first slot after it', () => {
  const afternoonRow = ['Uma Roy', 'dentist', 'Behala', 22.5, 500, 0, '2027-01-11', '15:00'];
  const shard = { entries: Object.fromEntries([ROWS[1], afternoonRow].map(buildEntry)) };

  const matches = searchDoctors(
    unpackIndexShards([shard]),
    { sortOrder: 'nextSlot' },
    { now: NOW }
  );

  expect(matches.map(({ name }) => name)).toEqual(['Uma Roy', 'Subir Sengupta']);
});

test('lists each locality once, whatever its case', () => {
  expect(listLocalities(entries)).toHaveLength(3);
});
