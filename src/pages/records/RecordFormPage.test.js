import { DomainError } from '@kushal/domain/common/DomainError.js';
import { MAX_UPLOAD_BYTES } from '@kushal/domain/records/files.js';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildFileBytes } from '../../../tests/support/createTestRecord.js';
import { enterText, pressControl } from '../../../tests/support/interactions.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';
import { setCartQuantity } from '../../actions/cart.js';
import { ORDER_ROUTES } from '../../routes/orders.js';
import { RECORD_ROUTES } from '../../routes/records.js';

const { server, renderApp } = setUpClient();

const openForm = async () => {
  const user = await server.createUser();
  const { services } = await renderApp({ user, route: { name: RECORD_ROUTES.RECORD_FORM } });
  await enterText('Title', 'Knee X-ray');

  const pickFile = bytes => {
    services.documentPicker.pickFile.mockResolvedValueOnce({ name: 'scan.jpg', bytes });
    return pressControl('Choose a file');
  };
  return { user, services, pickFile };
};

test('stores a rotated photo and a picked PDF as the pages of one record', async () => {
  const { user, services, pickFile } = await openForm();

  await pressControl('Take a photo');
  await pressControl('Capture page');
  await pressControl('Rotate');
  await screen.findByRole('button', { name: 'Rotate', busy: false });
  await pressControl('Use this photo');
  await pickFile(buildFileBytes(64, '%PDF-'));
  await screen.findByRole('button', { name: 'Page 2' });
  await pressControl('Condition');
  fireEvent.changeText(screen.getByLabelText('Name or ICD-10 code'), 'knee');
  fireEvent.press(screen.getByText('Knee arthritis'));
  await pressControl('Save record');
  await screen.findByRole('button', { name: 'Open Page 1 of 2' });

  const [record] = await server.listOwnDocuments('records', user.id);
  const files = await Promise.all(record.fileIds.map(id => server.getDocument(`files/${id}`)));
  expect(record).toMatchObject({ title: 'Knee X-ray', conditionCode: 'M17' });
  expect(files).toMatchObject([{ mime: 'image/jpeg' }, { mime: 'application/pdf' }]);
  expect(services.imageResizer.resizeImage.mock.lastCall[1].rotationDegrees).toBe(90);
});

test('keeps the form after a failed upload, and saves on the next press', async () => {
  const { user, services, pickFile } = await openForm();
  jest.spyOn(services.mediaStore, 'put').mockRejectedValueOnce(new DomainError('unreachable'));
  await pickFile(buildFileBytes());
  await screen.findByRole('button', { name: 'Page 1' });

  await pressControl('Save record');
  await screen.findByText(/The pages could not be sent/);
  await pressControl('Save record');
  await screen.findByRole('button', { name: 'Open Page 1 of 1' });

  expect(await server.listOwnDocuments('records', user.id)).toMatchObject([
    { title: 'Knee X-ray' },
  ]);
});

test('refuses a page that takes the record over 10 MB', async () => {
  const { pickFile } = await openForm();
  await pickFile(buildFileBytes(MAX_UPLOAD_BYTES, '%PDF-'));
  await screen.findByRole('button', { name: 'Page 1' });

  await pickFile(buildFileBytes());

  expect(await screen.findByText(/the pages would be over 10 MB/)).toBeOnTheScreen();
});

test('offers the settings when the camera permission is blocked', async () => {
  const { services } = await openForm();
  services.permissions.request.mockResolvedValue('blocked');

  await pressControl('Take a photo');
  await pressControl('Open settings');

  expect(services.permissions.openSettings).toHaveBeenCalled();
});

test('returns a new prescription to the cart', async () => {
  const user = await server.createUser();
  const product = await server.getDocument('products/sample-telvora-40');
  const { store } = await renderApp({ user, route: { name: ORDER_ROUTES.CART } });
  await act(() => store.dispatch(setCartQuantity({ product, quantity: 1 })));

  for (const name of ['Upload', 'Take a photo', 'Capture page', 'Use this photo', 'Save record']) {
    await pressControl(name);
  }

  expect(await screen.findByText('Prescription attached')).toBeOnTheScreen();
});
