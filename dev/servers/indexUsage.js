import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { LOOPBACK_HOST } from '../environment.js';

const getUsageDirectory = ports => `build/emulators/${ports.hub}/indexUsage`;

/** Converts an index in the emulator's report to the format of firestore.indexes.json. */
const toIndexDefinition = ({ name, queryScope, fields }) => ({
  collectionGroup: name.match(/collectionGroups\/([^/]+)/)[1],
  queryScope,
  fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
});

export const clearIndexUsage = ports =>
  rmSync(getUsageDirectory(ports), { recursive: true, force: true });

/** Saves the composite indexes that the queries of `projectId` have needed so far. */
export const saveIndexUsage = async (projectId, ports) => {
  const project = `projects/${projectId}`;
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${ports.firestore}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`
  );
  const { reports = [] } = await response.json();
  const indexes = reports.map(({ index }) => toIndexDefinition(index));
  mkdirSync(getUsageDirectory(ports), { recursive: true });
  writeFileSync(`${getUsageDirectory(ports)}/${randomUUID()}.json`, JSON.stringify(indexes));
};

export const readIndexUsage = ports =>
  readdirSync(getUsageDirectory(ports)).flatMap(fileName =>
    JSON.parse(readFileSync(`${getUsageDirectory(ports)}/${fileName}`, 'utf8'))
  );
