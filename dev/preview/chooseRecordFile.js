/** Picks `file`, a path or `{ name, mimeType, buffer }`, in the pages field of a preview page. */
export const chooseRecordFile = async (page, file) => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose a file' }).click(),
  ]);
  await fileChooser.setFiles(file);
};
