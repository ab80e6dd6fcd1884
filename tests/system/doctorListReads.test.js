import { findPinCodeArea } from '@kushal/domain/account/pinCodes.js';
import { DOCTOR_INDEX_SHARD_COUNT, unpackIndexShards } from '@kushal/domain/doctors/doctorIndex.js';
import { searchDoctors } from '@kushal/domain/doctors/searchDoctors.js';
import { screen, waitFor } from '@testing-library/react-native';
import { getDocFromServer, getDocsFromServer } from 'firebase/firestore';

import { buildDoctorDirectory } from '../../dev/seed/doctors/buildDoctorDirectory.js';
import { DOCTOR_ROUTES } from '../../src/routes/doctors.js';
import { setUpClient } from '../support/setUpClient.js';

jest.mock('firebase/firestore', () => {
  const firestore = jest.requireActual('firebase/firestore');
  return {
    ...firestore,
    getDocFromServer: jest.fn(firestore.getDocFromServer),
    getDocsFromServer: jest.fn(firestore.getDocsFromServer),
  };
});

const { server, renderApp } = setUpClient();

const listFetchedPaths = async () => {
  const results = [getDocFromServer, getDocsFromServer].flatMap(({ mock }) => mock.results);
  const snapshots = await Promise.all(results.map(({ value }) => value));
  return snapshots.flatMap(snapshot => snapshot.docs ?? snapshot).map(({ ref }) => ref.path);
};

/** Opens the list over `doctorCount` doctors, and returns the number of documents that it read. */
const countReads = async doctorCount => {
  const now = Date.now();
  const { doctors, shardsByPath } = buildDoctorDirectory(doctorCount, now);
  // The list fetches only the nearest doctors, so the others need no document.
  const nearestDoctors = searchDoctors(
    unpackIndexShards(Object.values(shardsByPath)),
    {},
    { now, position: findPinCodeArea('700019') }
  ).slice(0, 50);
  const doctorEntries = nearestDoctors.map(({ id }) => [
    `doctors/${id}`,
    doctors.find(doctor => doctor.id === id),
  ]);
  await server.writeDocuments({ ...shardsByPath, ...Object.fromEntries(doctorEntries) });
  getDocFromServer.mockClear();
  getDocsFromServer.mockClear();

  const { stop } = await renderApp({ route: { name: DOCTOR_ROUTES.DOCTORS } });
  await screen.findByText(`${doctorCount} doctors`);
  // A failing matcher would print the elements, which is slow enough to block the reads.
  await waitFor(() => expect(screen.queryAllByText('Checking times…').length).toBe(0));
  const paths = await listFetchedPaths();
  await stop();
  return paths.filter(documentPath => documentPath.startsWith('doctor')).length;
};

test.each([500, 5000])('opens a list of %i doctors with at most 18 reads', async doctorCount => {
  const readCount = await countReads(doctorCount);

  expect(readCount).toBeGreaterThan(DOCTOR_INDEX_SHARD_COUNT);
  expect(readCount).toBeLessThanOrEqual(DOCTOR_INDEX_SHARD_COUNT + 10);
});
