import { SERVICES, SPECIALIZATIONS } from '@kushal/domain/facilities/vocabulary.js';

export const FACILITY_ICONS = {
  hospital: 'hospital-building',
  lab: 'flask-outline',
  ambulance: 'ambulance',
  blood_bank: 'water-outline',
};

/** Translates a specialization or a service. One that an import added as free text stays as is. */
export const formatTag = (t, tag) =>
  SPECIALIZATIONS.includes(tag) || SERVICES.includes(tag) ? t(`facilities:tags.${tag}`) : tag;

export const toMarker = ({ id, lat, lng, type, name }) => ({
  id,
  lat,
  lng,
  kind: type,
  title: name,
});
