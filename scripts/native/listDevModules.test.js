import { listDevModules } from './listDevModules.js';

test('lists modules from dev/ and tests/', () => {
  const sources = ['/app/src/App.js', '/app/dev/logins.js', '/app/tests/support/renderApp.js'];

  expect(listDevModules(sources, '/app')).toEqual(['dev/logins.js', 'tests/support/renderApp.js']);
});

test('ignores other directories named dev', () => {
  const sources = ['/home/dev/app/src/App.js', '/home/dev/app/node_modules/library/dev/index.js'];

  expect(listDevModules(sources, '/home/dev/app')).toEqual([]);
});
