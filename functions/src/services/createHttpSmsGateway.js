const TIMEOUT_MS = 5000;

/** Sends an SMS as a POST of `{ to, text }` to `url`, with `token` as the bearer token. */
export const createHttpSmsGateway = ({ url, token }) => ({
  sendMessage: async ({ to, text }) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ to, text }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`SMS gateway responded with status ${response.status}`);
  },
});
