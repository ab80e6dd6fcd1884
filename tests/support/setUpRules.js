import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';

import { getPorts, LOOPBACK_HOST } from '../../dev/environment.js';

/** `npm run test:rules:mutation` sets the variable to a weakened copy. */
const RULES_PATH = process.env.FIRESTORE_RULES_PATH ?? 'firestore.rules';

/**
 * Each actor's uid is its name, and the value is its role claim. A fixture relates `doctor` and
 * `suspendedDoctor` to the owner, and never `otherDoctor`.
 */
const ROLE_CLAIMS = {
  guest: null,
  owner: 'patient',
  otherPatient: 'patient',
  doctor: 'doctor',
  otherDoctor: 'doctor',
  suspendedDoctor: 'doctor',
  operator: 'operator',
  demotedOperator: 'operator',
};

export const EVERY_ACTOR = Object.keys(ROLE_CLAIMS);
export const SIGNED_IN_ACTORS = EVERY_ACTOR.filter(actor => actor !== 'guest');

/** The `allowed` of a collection whose owner has every operation, and no other actor has any. */
export const OWNER_ACCESS = {
  get: ['owner'],
  list: ['owner'],
  create: ['owner'],
  update: ['owner'],
  delete: ['owner'],
};

const ACTOR_DOCUMENTS = {
  'users/owner': { role: 'patient', language: 'en' },
  'users/otherPatient': { role: 'patient' },
  'users/doctor': { role: 'doctor' },
  'users/otherDoctor': { role: 'doctor' },
  'users/suspendedDoctor': { role: 'patient' },
  'users/operator': { role: 'operator' },
  'users/demotedOperator': { role: 'patient' },
  'doctors/doctor': { verification: 'verified' },
  'doctors/otherDoctor': { verification: 'verified' },
  'doctors/suspendedDoctor': { verification: 'suspended' },
  'profiles/owner_self': { userId: 'owner' },
  'profiles/otherPatient_self': { userId: 'otherPatient' },
};

/** Resolves to whether the rules allowed `request`. Rethrows any other failure. */
export const isAllowed = request =>
  request.then(
    () => true,
    error => {
      if (error.code !== 'permission-denied') throw error;
      return false;
    }
  );

/** Gives a test file its own database, which holds only the actors before each test. */
export const setUpRules = () => {
  let environment;
  let clients;

  const writeDocuments = documentsByPath =>
    environment.withSecurityRulesDisabled(context => {
      const firestore = context.firestore();
      const batch = writeBatch(firestore);
      Object.entries(documentsByPath).forEach(([documentPath, fields]) => {
        batch.set(doc(firestore, documentPath), fields);
      });
      return batch.commit();
    });

  const resetDocuments = async (documentsByPath = {}) => {
    await environment.clearFirestore();
    await writeDocuments({ ...ACTOR_DOCUMENTS, ...documentsByPath });
  };

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID().slice(0, 8)}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: getPorts().firestore,
        rules: readFileSync(RULES_PATH, 'utf8'),
      },
    });
    const createContext = (actor, role) =>
      role
        ? environment.authenticatedContext(actor, { role })
        : environment.unauthenticatedContext();
    clients = Object.fromEntries(
      Object.entries(ROLE_CLAIMS).map(([actor, role]) => [
        actor,
        createContext(actor, role).firestore(),
      ])
    );
  });
  beforeEach(() => resetDocuments());
  afterAll(() => environment.cleanup());

  /**
   * Defines one test for each operation on `collectionPath`: exactly the actors in
   * `allowed[operation]` succeed. `document` is stored as `documentId`, beside `fixtures`.
   */
  const describeAccess = ({
    collectionPath,
    documentId = 'stored',
    document,
    fixtures = {},
    listConstraints = [],
    newDocumentId = 'created',
    newDocument = document,
    update,
    allowed,
  }) => {
    const documents = { ...fixtures, [`${collectionPath}/${documentId}`]: document };
    const operations = {
      get: client => getDocFromServer(doc(client, collectionPath, documentId)),
      list: client =>
        getDocsFromServer(query(collection(client, collectionPath), ...listConstraints, limit(20))),
      create: client => setDoc(doc(client, collectionPath, newDocumentId), newDocument),
      update: client => updateDoc(doc(client, collectionPath, documentId), update),
      delete: client => deleteDoc(doc(client, collectionPath, documentId)),
    };

    describe(`access to ${collectionPath}`, () => {
      Object.entries(operations).forEach(([operation, sendRequest]) => {
        const expectedActors = allowed[operation] ?? [];
        const isWrite = !['get', 'list'].includes(operation);

        test(`allows ${operation} to ${expectedActors.join(', ') || 'no client'}`, async () => {
          await writeDocuments(documents);
          const allowedActors = [];
          for (const actor of EVERY_ACTOR) {
            if (await isAllowed(sendRequest(clients[actor]))) {
              allowedActors.push(actor);
              if (isWrite) await resetDocuments(documents);
            }
          }

          expect(new Set(allowedActors)).toEqual(new Set(expectedActors));
        });
      });
    });
  };

  /** Defines the test that a guest lists at most `maxLimit` documents of a public collection. */
  const testListLimit = (collectionPath, maxLimit, ...constraints) => {
    const canList = documentCount => {
      const documents = collection(clients.guest, collectionPath);
      return isAllowed(getDocsFromServer(query(documents, ...constraints, limit(documentCount))));
    };
    test(`limits a list of ${collectionPath} to ${maxLimit} documents`, async () => {
      expect([await canList(maxLimit), await canList(maxLimit + 1)]).toEqual([true, false]);
    });
  };

  const listAllowedActors = async sendRequest => {
    const outcomes = await Promise.all(
      EVERY_ACTOR.map(actor => isAllowed(sendRequest(clients[actor])))
    );
    return EVERY_ACTOR.filter((actor, index) => outcomes[index]);
  };

  return {
    describeAccess,
    testListLimit,
    listReaders: documentPath =>
      listAllowedActors(client => getDocFromServer(doc(client, documentPath))),
    /** The requests are concurrent, so this is for a `documentPath` that does not exist. */
    listDeleters: documentPath => listAllowedActors(client => deleteDoc(doc(client, documentPath))),
    writeDocuments,
    deleteDocument: documentPath =>
      environment.withSecurityRulesDisabled(context =>
        deleteDoc(doc(context.firestore(), documentPath))
      ),
    getClient: actor => clients[actor],
    /** Resolves to whether `actor` may write `fields` as the whole document at `documentPath`. */
    canSet: (actor, documentPath, fields) =>
      isAllowed(setDoc(doc(clients[actor], documentPath), fields)),
  };
};
