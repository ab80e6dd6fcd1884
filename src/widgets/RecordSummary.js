import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters.js';
import { AppText } from './AppText.js';
import { Column } from './Column.js';
import { Pictogram } from './Pictogram.js';
import { Row } from './Row.js';

const PICTOGRAMS = {
  prescription: 'capsule',
  report: 'labFlask',
  discharge: 'hospital',
  other: 'record',
};

/** A record's pictogram, title, type and date. Children follow the text, and `trailing` the row. */
export const RecordSummary = ({ record, trailing, children }) => {
  const { t } = useTranslation('records');
  const { formatDate } = useFormatters();
  const authorName = record.prescription?.doctor.name;

  return (
    <Row gap="md">
      <Pictogram name={PICTOGRAMS[record.type]} size={52} tone="primary" />
      <Column fill>
        <AppText variant="strong">
          {authorName ? t('fromDoctor', { name: authorName }) : record.title}
        </AppText>
        <AppText
          variant="caption"
          color="secondaryText"
        >{`${t(`types.${record.type}`)} · ${formatDate(record.date)}`}</AppText>
        {children}
      </Column>
      {trailing}
    </Row>
  );
};
