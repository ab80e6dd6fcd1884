import { useTranslation } from 'react-i18next';

import { getColumnLabel } from './describePreviewRow.js';
import { AppText } from '../../widgets/AppText.js';
import { BottomSheet } from '../../widgets/BottomSheet.js';
import { Button } from '../../widgets/Button.js';
import { Column } from '../../widgets/Column.js';
import { Icon } from '../../widgets/Icon.js';
import { Row } from '../../widgets/Row.js';

/** Shows which product field each of a price list's `columns` fills. */
export const ColumnMappingSheet = ({ columns, isVisible, onClose }) => {
  const { t } = useTranslation('inventory');
  const numberedColumns = columns.map((column, index) => ({ ...column, number: index + 1 }));

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('import.columns')}
      onClose={onClose}
      footer={<Button label={t('actions.done')} onPress={onClose} />}
    >
      <AppText variant="caption" color="secondaryText">
        {t('import.columnsHint')}
      </AppText>
      {numberedColumns.map(({ number, header, field }) => (
        <Row key={number} accessible>
          <Column fill>
            <AppText maxFontSizeMultiplier={1.3}>{header}</AppText>
          </Column>
          <Icon name="arrow-right" size={18} color="secondaryText" />
          <Column fill>
            <AppText
              variant="strong"
              color={field ? 'text' : 'warning'}
              maxFontSizeMultiplier={1.3}
            >
              {field ? getColumnLabel(t, field) : t('import.ignored')}
            </AppText>
          </Column>
        </Row>
      ))}
    </BottomSheet>
  );
};
