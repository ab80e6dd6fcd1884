import { RecordFormPage } from '../../pages/records/RecordFormPage.js';
import { RecordPage } from '../../pages/records/RecordPage.js';
import { RecordSharesPage } from '../../pages/records/RecordSharesPage.js';
import { RecordsPage } from '../../pages/records/RecordsPage.js';
import { SharedRecordPage } from '../../pages/records/SharedRecordPage.js';
import { SharedRecordsPage } from '../../pages/records/SharedRecordsPage.js';
import { RECORD_ROUTES } from '../../routes/records.js';

export const recordsScreens = [
  { name: RECORD_ROUTES.RECORDS, access: 'account', getComponent: () => RecordsPage },
  { name: RECORD_ROUTES.RECORD, access: 'account', getComponent: () => RecordPage },
  { name: RECORD_ROUTES.RECORD_FORM, access: 'account', getComponent: () => RecordFormPage },
  { name: RECORD_ROUTES.RECORD_SHARES, access: 'account', getComponent: () => RecordSharesPage },
  { name: RECORD_ROUTES.SHARED_RECORDS, access: 'doctor', getComponent: () => SharedRecordsPage },
  { name: RECORD_ROUTES.SHARED_RECORD, access: 'doctor', getComponent: () => SharedRecordPage },
];
