import { DomainError } from '@kushal/domain/common/DomainError.js';
import { getKolkataDate } from '@kushal/domain/common/time.js';
import { canPrescribeFor } from '@kushal/domain/prescriptions/prescribing.js';
import { writePrescriptionSchema } from '@kushal/domain/prescriptions/schemas.js';
import { buildShare, buildShareId } from '@kushal/domain/records/shares.js';

import { commitWithRetry } from '../common/commitWithRetry.js';
import { getDocument, requireDocument } from '../common/documents.js';
import { notifyUser } from '../common/notifyUser.js';
import { createServerRecord } from '../records/createServerRecord.js';
import { resolveItem } from './resolveItem.js';

const requirePrescribableAppointment = async (appointmentId, doctorId, { firestore }) => {
  const appointment = await requireDocument(firestore.doc(`appointments/${appointmentId}`));
  // A deleted account leaves its past appointments without an owner.
  if (appointment.doctorId !== doctorId || !appointment.userId) throw new DomainError('not_found');
  if (!canPrescribeFor(appointment)) throw new DomainError('appointment_not_confirmed');
  return appointment;
};

/** Adds the patient's record to `batch`, with a share that lets its author read it. */
export const addPrescriptionRecord = (
  batch,
  { recordId, appointment, doctor, items, advice },
  services
) => {
  const { id, name, qualifications, council, regNumber } = doctor;
  const { patient } = appointment;
  const now = services.clock.now();
  const record = createServerRecord(
    batch,
    {
      id: recordId,
      userId: appointment.userId,
      profileId: appointment.profileId,
      type: 'prescription',
      title: `Dr ${name}`,
      date: getKolkataDate(now),
      source: 'doctor',
      prescription: {
        appointmentId: appointment.id,
        doctor: { id, name, qualifications, council, regNumber },
        patient,
        items,
        advice,
      },
    },
    services
  );
  batch.set(
    services.firestore.doc(`recordShares/${buildShareId(recordId, id)}`),
    buildShare({ record, doctor, patient, grantedAt: now })
  );
};

const handle = async ({ caller, data }, services) => {
  const { firestore } = services;
  const { recordId, appointmentId, advice } = data;
  const [appointment, doctor, items] = await Promise.all([
    requirePrescribableAppointment(appointmentId, caller.id, services),
    requireDocument(firestore.doc(`doctors/${caller.id}`)),
    Promise.all(data.items.map(item => resolveItem(item, services))),
  ]);

  const storedRecord = await commitWithRetry(firestore, async batch => {
    const record = await getDocument(firestore.doc(`records/${recordId}`));
    if (!record)
      addPrescriptionRecord(batch, { recordId, appointment, doctor, items, advice }, services);
    return record;
  });

  if (!storedRecord) {
    const route = { name: 'Record', params: { recordId } };
    const params = { doctorName: doctor.name };
    await notifyUser(
      appointment.userId,
      { area: 'prescriptions', type: 'prescription_written', params, route },
      services
    );
  } else if (storedRecord.prescription?.appointmentId !== appointmentId) {
    throw new DomainError('permission_denied');
  }
  return { recordId };
};

/** Stores a doctor's prescription as the patient's record. A retry returns the stored one. */
export const writePrescription = { access: 'doctor', schema: writePrescriptionSchema, handle };
