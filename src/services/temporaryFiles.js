import { nanoid } from '@reduxjs/toolkit';
import { fromByteArray, toByteArray } from 'base64-js';
import ReactNativeBlobUtil from 'react-native-blob-util';

const { fs } = ReactNativeBlobUtil;

const getRootDirectory = () => `${fs.dirs.CacheDir}/temporary`;

export const toFilePath = uri => decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const toFileUri = path => `file://${encodeURI(path)}`;

export const getDirectory = path => path.slice(0, path.lastIndexOf('/'));

export const getFileSize = async path => Number((await fs.stat(path)).size);

export const readBytes = async path => toByteArray(await fs.readFile(path, 'base64'));

/** Removes a file or a directory. One that is already gone is not an error. */
export const removePath = path => fs.unlink(path).catch(() => {});

/** Writes a file named `name` in a new directory of its own, and returns its path. */
export const writeTemporaryFile = async (name, base64) => {
  const directory = `${getRootDirectory()}/${nanoid()}`;
  await fs.mkdir(directory);
  await fs.writeFile(`${directory}/${name}`, base64, 'base64');
  return `${directory}/${name}`;
};

/** Calls `callback` with the path of a file that holds `bytes`, then removes its directory. */
export const withTemporaryFile = async (name, bytes, callback) => {
  const path = await writeTemporaryFile(name, fromByteArray(bytes));
  try {
    return await callback(path);
  } finally {
    await removePath(getDirectory(path));
  }
};

/** Removes the files that an earlier run left when the system killed it. */
export const clearTemporaryFiles = () => removePath(getRootDirectory());
