import { SCREENS } from '../../src/navigation/screenTable.js';
import { listTabRoles, TAB_ICONS_BY_ROLE } from '../../src/navigation/tabTable.js';
import { buildParamsByRouteName } from './buildParamsByRouteName.js';

export const ROLES = Object.keys(TAB_ICONS_BY_ROLE);

const getScreenRole = ({ name, access }) =>
  listTabRoles(name)[0] ?? (ROLES.includes(access) ? access : 'patient');

/** Divides SCREENS between the roles, so that a walk of every role opens each screen once. */
export const listScreenNames = role =>
  SCREENS.filter(screen => getScreenRole(screen) === role).map(({ name }) => name);

/** Resolves to `{ name, params }` for each of `listScreenNames(role)`. */
export const listScreenRoutes = async (role, server) => {
  const paramsByRouteName = await buildParamsByRouteName(server);
  return listScreenNames(role).map(name => ({ name, params: paramsByRouteName[name] }));
};
