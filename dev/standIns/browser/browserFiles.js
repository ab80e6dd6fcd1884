import { DomainError } from '@kushal/domain/common/DomainError.js';

const ACCEPTED_TYPES = { record: 'image/*,application/pdf', table: '.csv,.xlsx' };

const chooseFile = accept =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

export const browserDocumentPicker = {
  pickFile: async ({ kind, maxBytes }) => {
    const file = await chooseFile(ACCEPTED_TYPES[kind]);
    if (!file) return null;
    if (file.size > maxBytes) throw new DomainError('file_too_large', { maxBytes });
    return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },
};

export const browserFileExporter = {
  saveFile: async ({ name, mime, bytes }) => {
    const href = URL.createObjectURL(new Blob([bytes], { type: mime }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
    return true;
  },
};
