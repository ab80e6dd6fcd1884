import { useTranslation } from 'react-i18next';

import { Card } from '../Card.js';
import { FileViewer } from '../FileViewer.js';
import { PrescriptionDocument } from '../PrescriptionDocument.js';
import { RecordSummary } from '../RecordSummary.js';
import { Row } from '../Row.js';
import { Tag } from '../Tag.js';

/** A record as its owner and a doctor both read it. Only the owner gets `canSaveCopy`. */
export const RecordContent = ({ record, patientName, canSaveCopy }) => {
  const { t } = useTranslation('records');
  const { conditionCode, conditionTitle, date, fileIds, prescription, source, type } = record;
  if (prescription) return <PrescriptionDocument prescription={prescription} date={date} />;

  return (
    <>
      <Card>
        <RecordSummary record={record} />
        <Row wrap>
          {Boolean(patientName) && (
            <Tag tone="neutral" icon="account-outline" label={patientName} />
          )}
          {conditionCode && (
            <Tag label={`${t(`conditions.${conditionCode}`, conditionTitle)} (${conditionCode})`} />
          )}
          {source === 'lab' && (
            <Tag tone="success" icon="check-decagram-outline" label={t('detail.fromLab')} />
          )}
        </Row>
      </Card>
      <FileViewer fileIds={fileIds} fileName={canSaveCopy ? `kushal-${type}-${date}` : undefined} />
    </>
  );
};
