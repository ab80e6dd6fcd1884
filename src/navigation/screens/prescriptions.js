import { PrescriptionFormPage } from '../../pages/prescriptions/PrescriptionFormPage.js';
import { PRESCRIPTION_ROUTES } from '../../routes/prescriptions.js';

export const prescriptionsScreens = [
  {
    name: PRESCRIPTION_ROUTES.PRESCRIPTION_FORM,
    access: 'doctor',
    getComponent: () => PrescriptionFormPage,
  },
];
