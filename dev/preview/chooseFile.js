/** Picks `file`, a path or `{ name, mimeType, buffer }`, after a press on "Choose a file". */
export const chooseFile = async (page, file) => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose a file' }).click(),
  ]);
  await fileChooser.setFiles(file);
};
