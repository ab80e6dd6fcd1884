import { fromByteArray, toByteArray } from 'base64-js';

export const encodeDataUri = (bytes, mime) => `data:${mime};base64,${fromByteArray(bytes)}`;

export const getDataUriMime = uri => uri.slice('data:'.length, uri.indexOf(';'));

export const decodeDataUri = uri => toByteArray(uri.slice(uri.indexOf(',') + 1));
