/**
 * Awaits `processDocument(snapshot)` for each of a job's `snapshots` in turn. A failure is logged
 * and does not stop the rest, because every later run would fail on the same document first.
 */
export const processEach = async (snapshots, processDocument, { logger }) => {
  for (const snapshot of snapshots) {
    try {
      await processDocument(snapshot);
    } catch (error) {
      const errorCode = error.reason ?? error.code ?? error.name;
      logger.error('A job failed on a document', { path: snapshot.ref.path, errorCode });
    }
  }
};
