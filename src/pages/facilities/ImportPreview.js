import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage.js';
import { AppText } from '../../widgets/AppText.js';
import { Card } from '../../widgets/Card.js';
import { Column } from '../../widgets/Column.js';
import { Divider } from '../../widgets/Divider.js';
import { FACILITY_ICONS } from '../../widgets/facilities/facilityLabels.js';
import { Icon } from '../../widgets/Icon.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Row } from '../../widgets/Row.js';
import { SectionHeader } from '../../widgets/SectionHeader.js';
import { Tag } from '../../widgets/Tag.js';

const COUNTS = [
  { name: 'newCount', color: 'success' },
  { name: 'duplicateCount', color: 'text' },
  { name: 'errorCount', color: 'error' },
];

/** The result of a dry run of `importFacilities`: counts, column mapping, refused and new rows. */
export const ImportPreview = ({ fileName, preview }) => {
  const { t } = useTranslation('facilities');
  const getErrorMessage = useErrorMessage();
  const { columns, errors, errorCount, newRows, newCount } = preview;

  const describeError = ({ reason, details }) =>
    getErrorMessage({
      reason,
      details: { ...details, field: details.field && t(`fields.${details.field}`) },
    });
  const describeColumn = (header, field) => {
    const meaning = t(field ? `fields.${field}` : 'import.unusedColumn');
    return meaning === header ? header : `${header}: ${meaning}`;
  };
  const describeTruncation = (rows, total) =>
    rows.length < total ? t('import.firstRows', { shown: rows.length, total }) : null;

  return (
    <>
      <Card>
        <Row>
          <Icon name="file-table-outline" color="secondaryText" />
          <AppText variant="strong">{fileName}</AppText>
        </Row>
        <Divider />
        <Row align="flex-start">
          {COUNTS.map(({ name, color }) => (
            <Column key={name} fill accessible align="center">
              <AppText variant="amount" color={preview[name] > 0 ? color : 'secondaryText'}>
                {preview[name]}
              </AppText>
              <AppText
                variant="caption"
                color="secondaryText"
                align="center"
                maxFontSizeMultiplier={1.5}
              >
                {t(`import.${name}`)}
              </AppText>
            </Column>
          ))}
        </Row>
      </Card>
      <SectionHeader title={t('import.columns')} />
      <Row wrap>
        {columns.map(({ header, field }) => (
          <Tag
            key={header}
            tone={field ? 'info' : 'warning'}
            label={describeColumn(header, field)}
          />
        ))}
      </Row>
      {errorCount > 0 && (
        <>
          <SectionHeader
            title={t('import.errorCount')}
            subtitle={describeTruncation(errors, errorCount)}
          />
          <Card isList>
            {errors.map(error => (
              <ListRow
                key={error.rowNumber}
                icon="alert-circle-outline"
                color="error"
                title={t('import.row', { rowNumber: error.rowNumber })}
                subtitle={describeError(error)}
              />
            ))}
          </Card>
        </>
      )}
      {newCount > 0 && (
        <>
          <SectionHeader
            title={t('import.newCount')}
            subtitle={describeTruncation(newRows, newCount)}
          />
          <Card isList>
            {newRows.map(({ rowNumber, name, type }) => (
              <ListRow
                key={rowNumber}
                icon={FACILITY_ICONS[type]}
                title={name}
                subtitle={t(`types.${type}`)}
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
};
