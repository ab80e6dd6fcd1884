/** Returns a step that presses the last button with each of `names`, in order. */
export const pressButtons =
  (...names) =>
  async page => {
    for (const name of names) await page.getByRole('button', { name }).last().click();
  };

export const scrollToEnd = async page => {
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 5000);
};

/** Returns a step that signs a guest in as a seeded user who is not in LOGINS. */
export const signInAs = (userId, role) => async (page, services) => {
  const token = await services.auth.createCustomToken(userId, { role });
  await page.evaluate(async customToken => {
    await window.kushal.signIn(customToken);
  }, token);
  await page.waitForFunction(() => window.kushal.store.getState().session.user);
};
