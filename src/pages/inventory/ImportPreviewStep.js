import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../utilities/joinDetails.js';
import { ColumnMappingSheet } from './ColumnMappingSheet.js';
import { describePreviewRow } from './describePreviewRow.js';
import { ImportCounts } from './ImportCounts.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { Card } from '../../widgets/Card.js';
import { ListRow } from '../../widgets/ListRow.js';
import { Notice } from '../../widgets/Notice.js';
import { Page } from '../../widgets/Page.js';
import { PagedList } from '../../widgets/PagedList.js';
import { SegmentedControl } from '../../widgets/SegmentedControl.js';

const LISTED_OUTCOMES = ['created', 'changed', 'refused'];

const getRowKey = ({ rowNumber }) => String(rowNumber);

/** Shows what `preview` would change, before anything is written. */
export const ImportPreviewStep = ({ preview, onApply, onRestart, ...pageProps }) => {
  const { t } = useTranslation('inventory');
  const { fileName, sheetName, columns, counts, rows, changeCount, appliedCount } = preview;
  const outcomes = LISTED_OUTCOMES.filter(name => counts[name] > 0);
  const [outcome, setOutcome] = useState(outcomes[0]);
  const [isMappingVisible, setIsMappingVisible] = useState(false);
  const listedRows = rows[outcome] ?? [];
  const unlistedCount = (counts[outcome] ?? 0) - listedRows.length;

  const renderRow = useCallback(
    ({ item }) => (
      <Card isList>
        <ListRow overline={t('import.row', item)} {...describePreviewRow(t, item)} />
      </Card>
    ),
    [t]
  );

  const header = (
    <>
      <Card>
        <AppText variant="strong">{joinDetails(fileName, sheetName)}</AppText>
        <ImportCounts counts={counts} />
      </Card>
      {appliedCount > 0 && (
        <Notice message={t('import.resumable', { appliedCount, changeCount })} />
      )}
      {changeCount === 0 && <Notice message={t('import.nothingToChange')} />}
      <Card isList>
        <ListRow
          icon="table-arrow-right"
          title={t('import.columns')}
          subtitle={t('import.columnCount', {
            usedCount: columns.filter(({ field }) => field).length,
            columnCount: columns.length,
          })}
          onPress={() => setIsMappingVisible(true)}
        />
      </Card>
      {outcomes.length > 1 && (
        <SegmentedControl
          options={outcomes.map(value => ({ value, label: t(`import.outcomes.${value}`) }))}
          value={outcome}
          onChange={setOutcome}
        />
      )}
    </>
  );

  return (
    <Page
      isScrollable={false}
      onBack={onRestart}
      footer={
        changeCount > 0 ? (
          <Button
            label={t('import.apply', { count: changeCount - appliedCount })}
            onPress={onApply}
          />
        ) : (
          <Button label={t('import.chooseAnother')} onPress={onRestart} />
        )
      }
      {...pageProps}
    >
      <PagedList
        query={{ currentData: listedRows }}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        header={header}
        footer={
          unlistedCount > 0 && (
            <AppText variant="caption" color="secondaryText" align="center">
              {t('import.unlisted', { total: unlistedCount })}
            </AppText>
          )
        }
      />
      <ColumnMappingSheet
        columns={columns}
        isVisible={isMappingVisible}
        onClose={() => setIsMappingVisible(false)}
      />
    </Page>
  );
};
