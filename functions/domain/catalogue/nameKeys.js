import { collapseWhitespace } from '../common/normalize.js';

/** Returns the form of `name` that the operator's lists sort by and match prefixes against. */
export const buildNameKey = name => collapseWhitespace(name).toLowerCase();

/** Returns the text that identifies a product with no item code. It ignores case and spacing. */
export const buildIdentityKey = ({ name, manufacturer, packLabel }) =>
  `${name}|${manufacturer}|${packLabel}`.toLowerCase().replace(/\s|\.(?!\d)/g, '');
