import { addDays, getKolkataDate, getKolkataInstant } from '@kushal/domain/common/time.js';

import { LOGINS, SAMPLE_IDS } from '../../dev/logins.js';

/**
 * Maps each route that takes params to ones that name seeded documents. A page that needs params
 * and has no entry throws or shows its error state, which fails the screen tests.
 */
export const buildParamsByRouteName = async server => {
  const order = await server.getDocument('orders/sample-order-confirmed');
  const completedAppointment = { appointmentId: 'sample-appointment-completed' };
  const lab = { facilityId: 'sample-lab-doel' };
  const labTest = { testId: 'sample-test-doel-lipid' };
  const product = { productId: 'sample-telvora-40' };
  const reminder = { reminderId: 'sample-reminder-telvora' };
  const report = { recordId: 'sample-record-report' };
  const tomorrow = addDays(getKolkataDate(Date.now()), 1);

  return {
    AddressForm: { addressId: SAMPLE_IDS.address },
    Appointment: completedAppointment,
    Booking: {
      doctorId: LOGINS.doctor.id,
      start: getKolkataInstant(tomorrow, '10:20'),
      mode: 'clinic',
    },
    Chat: { doctorId: LOGINS.doctor.id },
    CheckoutPayment: { addressId: SAMPLE_IDS.address },
    DispatchOrder: { orderId: 'sample-order-review' },
    DoctorAppointment: { appointmentId: 'sample-appointment-video' },
    DoctorProfile: { doctorId: LOGINS.doctor.id },
    DoctorVerification: { doctorId: 'sample-applicant-pending' },
    Facility: { facilityId: 'sample-hospital-lakeside' },
    FacilityForm: { facilityId: 'sample-lab-tuntuni' },
    FacilityReview: { facilityId: 'sample-hospital-kash' },
    Lab: lab,
    LabPriceList: lab,
    LabReport: { requestId: 'sample-lab-request-done', patientName: 'Rina Das', test: 'HbA1c' },
    LabRequest: { requestId: 'sample-lab-request-scheduled' },
    LabTestForm: { ...lab, ...labTest },
    LabVisit: labTest,
    OperatorLabRequest: { requestId: 'sample-lab-request-requested' },
    Order: { orderId: 'sample-order-dispatched' },
    OrderConfirmation: { order },
    Packing: { order },
    PrescriptionForm: completedAppointment,
    PrescriptionReminders: { recordId: 'sample-record-doctor-prescription' },
    Product: product,
    ProductEditor: product,
    ProfileForm: { profileId: SAMPLE_IDS.childProfile },
    Record: report,
    RecordForm: report,
    Refill: reminder,
    Reminder: reminder,
    ReminderForm: product,
    Reschedule: { appointmentId: 'sample-appointment-requested' },
    ReviewForm: completedAppointment,
    Search: { query: 'telvora' },
    SharedRecord: report,
    TestPrices: { testKey: 'lipid profile', name: 'Lipid profile' },
    Tip: { tipId: 'sample-cold_en' },
    TipForm: { articleId: 'sample-cold', language: 'en' },
    UpiPayment: { orderId: 'sample-order-unpaid' },
    VideoVisit: { appointmentId: 'sample-appointment-video' },
  };
};
