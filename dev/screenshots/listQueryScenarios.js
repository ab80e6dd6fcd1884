/**
 * Returns the filled, loading, error and offline scenarios of a page that reads from the server.
 * `empty` holds the overrides that give the empty state, such as `{ login: 'newPatient' }`.
 */
export const listQueryScenarios = ({ empty, ...scenario }) => [
  ...['filled', 'loading', 'error', 'offline'].map(state => ({ ...scenario, state })),
  ...(empty ? [{ ...scenario, ...empty, state: 'empty' }] : []),
];
