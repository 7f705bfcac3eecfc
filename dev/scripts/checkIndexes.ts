import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../environment';
import { findMissingIndexes, type Index, type IndexField } from './findMissingIndexes';

interface IndexUsageReport {
  reports: { index: { name: string; queryScope: string; fields: IndexField[] } }[];
}

/** Returns the index that serves each query which the emulator has run. */
async function fetchUsedIndexes(): Promise<Index[]> {
  const project = `projects/${PROJECT_ID}`;
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  const { reports } = (await response.json()) as IndexUsageReport;

  return reports.map(({ index: { name, queryScope, fields } }) => ({
    collectionGroup: /collectionGroups\/([^/]*)/.exec(name)?.[1] ?? '',
    queryScope,
    fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

/** The emulator enforces no indexes, so this throws for the queries that would fail in production. */
export async function checkIndexes(): Promise<void> {
  const usedIndexes = await fetchUsedIndexes();
  const missingIndexes = findMissingIndexes(usedIndexes, { indexes, fieldOverrides });

  if (missingIndexes.length > 0) {
    throw new Error(
      `firestore.indexes.json lacks:\n${missingIndexes.map((index) => JSON.stringify(index)).join('\n')}`,
    );
  }
  console.log(`firestore.indexes.json covers the ${usedIndexes.length} query shapes that the tests ran.`);
}
