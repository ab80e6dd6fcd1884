/** Builds an `addresses` document in a served pin code. `fields` needs a `userId`. */
export const buildTestAddress = fields => ({
  label: 'Home',
  line: '14 Dover Lane',
  pinCode: '700019',
  phone: '+919830000000',
  lat: null,
  lng: null,
  ...fields,
});
