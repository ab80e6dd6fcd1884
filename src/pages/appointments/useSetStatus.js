import { useSetAppointmentStatusMutation } from '../../database/appointments/appointmentsApi.js';

/** Returns `setStatus(status, reason?)` for a doctor's `appointment`. It rejects on a refusal. */
export const useSetStatus = ({ id: appointmentId, start }) => {
  const [setAppointmentStatus] = useSetAppointmentStatusMutation();
  return (status, reason) =>
    setAppointmentStatus({ appointmentId, start, status, ...(reason && { reason }) }).unwrap();
};
