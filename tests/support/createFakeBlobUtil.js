/** Returns an in-memory react-native-blob-util whose `files` maps each path to base64 text. */
export const createFakeBlobUtil = () => {
  const files = new Map();
  const fs = {
    dirs: { CacheDir: '/cache' },
    mkdir: async () => {},
    writeFile: jest.fn(async (path, base64) => files.set(path, base64)),
    readFile: jest.fn(async path => files.get(path)),
    stat: async path => ({ size: Buffer.from(files.get(path), 'base64').length }),
    unlink: async removedPath =>
      [...files.keys()]
        .filter(path => path === removedPath || path.startsWith(`${removedPath}/`))
        .forEach(path => files.delete(path)),
  };
  return { files, fs };
};
