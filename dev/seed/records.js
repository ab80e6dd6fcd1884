import { addDays, DAY_MS, getKolkataDate } from '@kushal/domain/common/time.js';
import { buildRecord } from '@kushal/domain/records/buildRecord.js';
import { buildFileId } from '@kushal/domain/records/files.js';
import { buildShare, buildShareId } from '@kushal/domain/records/shares.js';

import { getDocument } from '../../functions/src/common/documents.js';
import { LOGINS, SAMPLE_IDS } from '../logins.js';
import { storeSamplePage } from './records/samplePages.js';

const RECORDS = [
  {
    id: 'sample-record-prescription',
    type: 'prescription',
    title: 'Dr Basu, blood pressure',
    conditionCode: 'I10',
    conditionTitle: 'High blood pressure',
    ageInDays: 24,
    pageNames: ['prescription'],
  },
  {
    id: 'sample-record-report',
    type: 'report',
    title: 'Sugar and lipid profile',
    conditionCode: 'E11',
    conditionTitle: 'Type 2 diabetes',
    ageInDays: 9,
    pageNames: ['report', 'prescription'],
    isShared: true,
  },
  {
    id: 'sample-record-discharge',
    type: 'discharge',
    title: 'Cataract surgery, right eye',
    conditionCode: 'H25',
    conditionTitle: 'Cataract',
    ageInDays: 210,
    pageNames: ['discharge'],
  },
  {
    id: 'sample-record-parent-discharge',
    profileId: SAMPLE_IDS.parentProfile,
    type: 'discharge',
    title: 'Eye operation',
    ageInDays: 400,
    pageNames: ['discharge'],
    isShared: true,
  },
];

const seedRecord = async ({ id, ageInDays, pageNames, isShared, ...fields }, services) => {
  const { firestore, clock } = services;
  const userId = LOGINS.patient.id;
  const createdAt = clock.now() - ageInDays * DAY_MS;
  const fileIds = pageNames.map((_, index) => buildFileId(id, index));
  await Promise.all(
    pageNames.map((pageName, index) =>
      storeSamplePage(pageName, { id: fileIds[index], userId, recordId: id }, services)
    )
  );
  const record = buildRecord({
    userId,
    profileId: SAMPLE_IDS.selfProfile,
    date: addDays(getKolkataDate(clock.now()), -ageInDays),
    fileIds,
    createdAt,
    ...fields,
  });
  await firestore.doc(`records/${id}`).set(record);
  if (!isShared) return;

  const { doctor } = LOGINS;
  const patient = await getDocument(firestore.doc(`profiles/${record.profileId}`));
  await firestore
    .doc(`recordShares/${buildShareId(id, doctor.id)}`)
    .set(buildShare({ record: { ...record, id }, doctor, patient, grantedAt: createdAt }));
};

export const seedRecords = services =>
  Promise.all(RECORDS.map(record => seedRecord(record, services)));
