import { buildUpiLink } from './upi.js';

const order = {
  number: 'K-2041837',
  totalPaise: 18680,
  payee: { payeeAddress: 'kushal@example', payeeName: 'Das & Sons' },
};

test('puts the payee, the order number and the amount in rupees in the link', () => {
  expect(buildUpiLink(order)).toBe(
    'upi://pay?pa=kushal@example&pn=Das%20%26%20Sons&tr=K2041837&tn=Order%20K-2041837&am=186.80&cu=INR'
  );
});

test('uses the base URL of a specific app', () => {
  expect(buildUpiLink(order, 'phonepe://pay')).toMatch(/^phonepe:\/\/pay\?pa=/);
});
