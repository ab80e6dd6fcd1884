import { Pictogram } from '../../widgets/Pictogram.js';

const PICTOGRAMS = {
  hospital: 'hospital',
  lab: 'labFlask',
  ambulance: 'ambulance',
  blood_bank: 'drops',
};

export const FacilityIcon = ({ type, size }) => (
  <Pictogram name={PICTOGRAMS[type]} tone="primary" size={size} />
);
