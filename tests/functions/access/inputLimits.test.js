import { buildObjectSchema } from '@kushal/domain/common/schemaTypes.js';

import { CALLABLES } from '../../../functions/src/areas.js';
import { listUnboundedPaths } from '../../support/listUnboundedPaths.js';

test.each([
  ['a string', { type: 'string' }],
  ['an open-ended pattern', { type: 'string', pattern: '^\\d+$' }],
  ['an unanchored pattern', { type: 'string', pattern: '\\d{6}' }],
  ['a number', { type: 'number', minimum: 0 }],
  ['an array', { type: 'array', items: { type: 'boolean' } }],
  ['an open object', { type: 'object' }],
  ['a value of any type', {}],
])('the check reports %s without a bound', (description, schema) => {
  expect(listUnboundedPaths(buildObjectSchema({ field: schema }))).toEqual(['/field']);
});

test.each(Object.entries(CALLABLES))('%s bounds every value', (name, { schema }) => {
  expect(listUnboundedPaths(schema)).toEqual([]);
});
