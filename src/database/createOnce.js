import { getDocFromServer, setDoc } from 'firebase/firestore';

/**
 * Creates a document that the rules never allow to be updated. After a lost acknowledgement the
 * write is sent again and denied as an update, so a denial counts as success when the stored data
 * satisfies `isSameDocument`. Resolves to false in that case, and otherwise to true.
 */
export const createOnce = async (reference, fields, isSameDocument = () => true) => {
  try {
    await setDoc(reference, fields);
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    const snapshot = await getDocFromServer(reference);
    if (snapshot.exists() && isSameDocument(snapshot.data())) return false;
    throw error;
  }
};
