import { signInUser } from '../preview/openPreview.js';

/** Returns a step that presses the last button with each of `names`, in order. */
export const pressButtons =
  (...names) =>
  async page => {
    for (const name of names) await page.getByRole('button', { name }).last().click();
  };

/** Like `pressButtons`, for the first match: a list repeats a button in each row. */
export const pressFirstButtons =
  (...names) =>
  async page => {
    for (const name of names) await page.getByRole('button', { name }).first().click();
  };

export const scrollToEnd = async page => {
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 5000);
};

/** Returns a step that signs a guest in as a seeded user who is not in LOGINS. */
export const signInAs = (userId, role) => (page, services) =>
  signInUser(page, { id: userId, role }, services);
