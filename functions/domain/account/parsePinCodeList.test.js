import { parsePinCodeList } from './parsePinCodeList.js';

test.each(['700019, 700029', '700019\r\n700029\r\n', '700 019\t700-029', '৭০০০১৯; 700029 700029'])(
  'reads %p as two pin codes',
  text => {
    expect(parsePinCodeList(text)).toEqual({ pinCodes: ['700019', '700029'], invalidEntries: [] });
  }
);

test('lists the entries that are not pin codes', () => {
  expect(parsePinCodeList('700019 70002 Howrah').invalidEntries).toEqual(['70002', 'Howrah']);
});
