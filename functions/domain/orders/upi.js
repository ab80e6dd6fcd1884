/** iOS has no chooser for `upi://`, so each app there is opened by its own scheme. */
export const IOS_UPI_APPS = [
  { name: 'Google Pay', baseUrl: 'tez://upi/pay' },
  { name: 'PhonePe', baseUrl: 'phonepe://pay' },
  { name: 'Paytm', baseUrl: 'paytmmp://pay' },
  { name: 'BHIM', baseUrl: 'bhim://upi/pay' },
];

/** Returns the link that asks a UPI app to pay the order's total to its payee. */
export const buildUpiLink = ({ payee, number, totalPaise }, baseUrl = 'upi://pay') => {
  const parameters = {
    pa: payee.payeeAddress,
    pn: payee.payeeName,
    tr: number.replace('-', ''),
    tn: `Order ${number}`,
    am: (totalPaise / 100).toFixed(2),
    cu: 'INR',
  };
  const query = Object.entries(parameters)
    .map(([name, value]) => `${name}=${encodeURIComponent(value).replace(/%40/g, '@')}`)
    .join('&');
  return `${baseUrl}?${query}`;
};
