/** Groups an E.164 number for reading: +91 90000 00001, or +91 33 2000 0001 for a Kolkata landline. */
export const formatPhoneNumber = phoneNumber =>
  phoneNumber
    .replace(/^\+91(33)(\d{4})(\d{4})$/, '+91 $1 $2 $3')
    .replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
