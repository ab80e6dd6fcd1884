import { formatPaise } from '@kushal/domain/common/money.js';

const formatValue = (t, field, value) => {
  if (value === null || value === '') return '—';
  if (typeof value === 'boolean') return t(value ? 'import.yes' : 'import.no');
  if (field === 'mrpPaise') return formatPaise(value);
  if (field === 'discountPct') return `${value}%`;
  if (field === 'category') return t(`catalogue:categories.${value}`);
  return field === 'drugSchedule' ? t(`schedules.${value}`) : String(value);
};

const describeChange = (t, field, { before, after }) => {
  if (field === 'supplierId') return t('import.supplierChanged');
  return t('import.change', {
    label: t(`fields.${field}`),
    before: formatValue(t, field, before[field]),
    after: formatValue(t, field, after[field]),
  });
};

/** Returns the translated name of a price-list column's `field`. */
export const getColumnLabel = (t, field) =>
  t(`fields.${field.startsWith('salt') ? 'composition' : field}`);

/** Returns `{ title, subtitle }` for a new, changed or refused row of an import's preview. */
export const describePreviewRow = (t, row) => {
  if (row.reason) {
    const label = row.field && getColumnLabel(t, row.field);
    return {
      title: t(`errors.${row.reason}`, { replace: row }),
      subtitle: label && `${label}: ${row.value}`,
    };
  }
  const fields = Object.keys(row.after);
  const subtitle = row.before
    ? fields.map(field => describeChange(t, field, row)).join('\n')
    : fields
        .map(field => `${t(`fields.${field}`)} ${formatValue(t, field, row.after[field])}`)
        .join(' · ');
  return { title: row.name, subtitle };
};
