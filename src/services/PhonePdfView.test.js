import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import BlobUtil from 'react-native-blob-util';

import { PhonePdfView } from './PhonePdfView.js';
import { toFilePath } from './temporaryFiles.js';

jest.mock('react-native-blob-util', () =>
  jest.requireActual('../../tests/support/createFakeBlobUtil.js').createFakeBlobUtil()
);
jest.mock('react-native-pdf', () => 'Pdf');

const renderPdf = async props => {
  BlobUtil.files.clear();
  render(<PhonePdfView uri="data:application/pdf;base64,AQID" {...props} />);
  await waitFor(() => expect(screen.root.type).toBe('Pdf'));
  return screen.root;
};

test('opens a file with the content of the data URI', async () => {
  const pdf = await renderPdf();

  expect(BlobUtil.files.get(toFilePath(pdf.props.source.uri))).toBe('AQID');
});

test('removes the file on unmount', async () => {
  await renderPdf();

  screen.unmount();

  await waitFor(() => expect(BlobUtil.files.size).toBe(0));
});

test.each([
  ['Password required or incorrect password.', 'password_required'],
  ['Load pdf failed.', 'unreadable_pdf'],
])('reports "%s" as %s', async (message, reason) => {
  const onError = jest.fn();

  fireEvent(await renderPdf({ onError }), 'error', new Error(message));

  expect(onError).toHaveBeenCalledWith({ reason });
});
