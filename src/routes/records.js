export const RECORD_ROUTES = {
  RECORDS: 'Records',
  /** Params: recordId. */
  RECORD: 'Record',
  /**
   * Params: recordId? to edit. For a new record: type? and profileId? to preset, initialSource?
   * (camera or file), and returnTo?, a route in the stack that then gets the param savedRecordId.
   */
  RECORD_FORM: 'RecordForm',
  RECORD_SHARES: 'RecordShares',
  /** For a doctor. Params: patientUserId? to show one patient. */
  SHARED_RECORDS: 'SharedRecords',
  /** For a doctor. Params: recordId. */
  SHARED_RECORD: 'SharedRecord',
};
