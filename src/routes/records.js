export const RECORD_ROUTES = {
  RECORDS: 'Records',
  /** Params: recordId. */
  RECORD: 'Record',
  /** Params: recordId? to edit, type? to preset. */
  RECORD_FORM: 'RecordForm',
  RECORD_SHARES: 'RecordShares',
  /** For a doctor. Params: patientUserId? to show one patient. */
  SHARED_RECORDS: 'SharedRecords',
  /** For a doctor. Params: recordId. */
  SHARED_RECORD: 'SharedRecord',
};
