import { buildSearchKeys, matchesSearchText } from './searchKeys.js';

const record = {
  searchKeys: buildSearchKeys({
    title: 'Echocardiography (2026), রক্ত পরীক্ষা',
    conditionCode: 'I10',
    conditionTitle: 'High blood pressure',
    prescription: { items: [{ name: 'Telvora 40' }] },
  }),
};

test.each(['ECHO', 'echocardiography', 'pressure high', 'i10', 'telv', 'রক্ত', '২০২৬'])(
  'finds the record by %s',
  searchText => {
    expect(matchesSearchText(record, searchText)).toBe(true);
  }
);

test('requires every word to match', () => {
  expect(matchesSearchText(record, 'blood sugar')).toBe(false);
});

test('builds at most the 200 keys that the rules allow', () => {
  const items = Array.from({ length: 30 }, (_, index) => ({ name: `${index}longmedicine` }));

  expect(buildSearchKeys({ title: 'Dr Sen', prescription: { items } })).toHaveLength(200);
});
