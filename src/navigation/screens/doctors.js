import { ClinicFormPage } from '../../pages/doctors/ClinicFormPage.js';
import { DoctorApplicationFormPage } from '../../pages/doctors/DoctorApplicationFormPage.js';
import { DoctorApplicationPage } from '../../pages/doctors/DoctorApplicationPage.js';
import { DoctorProfilePage } from '../../pages/doctors/DoctorProfilePage.js';
import { DoctorsPage } from '../../pages/doctors/DoctorsPage.js';
import { DoctorVerificationPage } from '../../pages/doctors/DoctorVerificationPage.js';
import { LeaveFormPage } from '../../pages/doctors/LeaveFormPage.js';
import { SessionFormPage } from '../../pages/doctors/SessionFormPage.js';
import { SlotsPage } from '../../pages/doctors/SlotsPage.js';
import { VerificationPage } from '../../pages/doctors/VerificationPage.js';
import { DOCTOR_ROUTES } from '../../routes/doctors.js';

export const doctorsScreens = [
  { name: DOCTOR_ROUTES.DOCTORS, access: 'public', getComponent: () => DoctorsPage },
  {
    name: DOCTOR_ROUTES.DOCTOR_PROFILE,
    access: 'public',
    getComponent: () => DoctorProfilePage,
    path: 'doctors/:doctorId',
  },
  {
    name: DOCTOR_ROUTES.DOCTOR_APPLICATION,
    access: 'account',
    getComponent: () => DoctorApplicationPage,
  },
  {
    name: DOCTOR_ROUTES.DOCTOR_APPLICATION_FORM,
    access: 'account',
    getComponent: () => DoctorApplicationFormPage,
  },
  { name: DOCTOR_ROUTES.CLINIC_FORM, access: 'doctor', getComponent: () => ClinicFormPage },
  { name: DOCTOR_ROUTES.SLOTS, access: 'doctor', getComponent: () => SlotsPage },
  { name: DOCTOR_ROUTES.SESSION_FORM, access: 'doctor', getComponent: () => SessionFormPage },
  { name: DOCTOR_ROUTES.LEAVE_FORM, access: 'doctor', getComponent: () => LeaveFormPage },
  { name: DOCTOR_ROUTES.VERIFICATION, access: 'operator', getComponent: () => VerificationPage },
  {
    name: DOCTOR_ROUTES.DOCTOR_VERIFICATION,
    access: 'operator',
    getComponent: () => DoctorVerificationPage,
  },
];
