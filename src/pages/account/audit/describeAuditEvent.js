import { formatPaise } from '@kushal/domain/common/money.js';

import { createFormatters } from '../../../localization/createFormatters.js';
import { AUDITED_COLLECTIONS } from './auditedCollections.js';

/** Derived from another field of the same event. */
const HIDDEN_FIELDS = ['nameKey'];

const formatPeriod = ({ weekdays, opensAt, closesAt }, { formatWeekday, formatClockTime }) =>
  `${weekdays.map(formatWeekday).join(', ')} ${formatClockTime(opensAt)} – ${formatClockTime(closesAt)}`;

const formatValue = (value, field, t) => {
  const { name, valuePrefix } = field;
  const formatters = createFormatters(t);

  if ([null, undefined, ''].includes(value)) return null;
  if (Array.isArray(value)) {
    const separator = name === 'hours' ? '; ' : ', ';
    return value.map(item => formatValue(item, field, t)).join(separator) || null;
  }
  if (typeof value === 'boolean') return t(value ? 'account:auditLog.yes' : 'account:auditLog.no');
  if (valuePrefix) return t(`${valuePrefix}.${value}`, { defaultValue: value });
  if (name === 'hours') return formatPeriod(value, formatters);
  if (name === 'date') return formatters.formatDate(value);
  if (name === 'time') return formatters.formatClockTime(value);
  if (name === 'reportRecordId') return t('diagnostics:stages.reported');
  if (name.endsWith('At')) return formatters.formatDateTime(value);
  if (name.endsWith('Paise')) return formatPaise(value);
  if (name.endsWith('Pct')) return `${value}%`;
  return String(value);
};

/**
 * Returns `{ name, label, before, after }` for each field of an audit event, in the language of `t`.
 * `before` or `after` is null when the field had no value, and a field with neither is omitted.
 */
export const listAuditChanges = ({ targetPath, before, after }, t) => {
  const [collectionName] = targetPath.split('/');
  const { labelPrefix, labelKeys, valuePrefixes } = AUDITED_COLLECTIONS[collectionName] ?? {};

  const describeField = name => {
    const field = { name, valuePrefix: valuePrefixes?.[name] };
    const candidateKeys = [
      labelKeys?.[name],
      labelPrefix && `${labelPrefix}.${name}`,
      `account:auditLog.fields.${name}`,
    ];
    return {
      name,
      label: t(candidateKeys.filter(Boolean), { defaultValue: name }),
      before: formatValue(before?.[name], field, t),
      after: formatValue(after?.[name], field, t),
    };
  };

  return Object.keys({ ...before, ...after })
    .filter(name => !HIDDEN_FIELDS.includes(name))
    .map(describeField)
    .filter(change => change.before !== null || change.after !== null);
};

/** Returns the route `{ name, params }` of the document at `targetPath`, or null if it has no page. */
export const getAuditTargetRoute = targetPath => {
  const [collectionName, documentId] = targetPath.split('/');
  const { routeName, idParam } = AUDITED_COLLECTIONS[collectionName] ?? {};
  return routeName && documentId ? { name: routeName, params: { [idParam]: documentId } } : null;
};
