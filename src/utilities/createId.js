import { nanoid } from '@reduxjs/toolkit';

/** Returns a unique document id or idempotency key that satisfies ID_SCHEMA. It is not a secret. */
export const createId = () => `${Date.now().toString(36)}${nanoid(14)}`;
