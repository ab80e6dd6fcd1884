import { parseOrderSearch } from './orderNumbers.js';

test.each(['K-2041837', 'k2041837', '#K 204 1837', '2041837', '২০৪১৮৩৭'])(
  'reads "%s" as an order number',
  text => {
    expect(parseOrderSearch(text)).toEqual({ field: 'number', value: 'K-2041837' });
  }
);

test.each(['98300 00000', '+91-9830000000', '09830000000'])('reads "%s" as a phone', text => {
  expect(parseOrderSearch(text)).toEqual({ field: 'address.phone', value: '+919830000000' });
});

test.each(['', 'Rina', '20418', '98300000'])('reads "%s" as neither', text => {
  expect(parseOrderSearch(text)).toBeNull();
});
