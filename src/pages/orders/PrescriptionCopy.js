import { FileViewer } from '../../widgets/FileViewer.js';
import { PrescriptionDocument } from '../../widgets/PrescriptionDocument.js';

/** An order's copy of a prescription: a doctor's text, or the patient's pages. */
export const PrescriptionCopy = ({ prescription: { content, date, fileIds } }) =>
  content ? (
    <PrescriptionDocument prescription={content} date={date} />
  ) : (
    <FileViewer fileIds={fileIds} />
  );
