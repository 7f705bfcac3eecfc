import { isDeepStrictEqual } from 'node:util';

interface IndexMode {
  order?: string;
  arrayConfig?: string;
}

export interface IndexField extends IndexMode {
  fieldPath: string;
}

export interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

interface IndexFile {
  indexes: Index[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: (IndexMode & { queryScope: string })[];
  }[];
}

/** A single field has automatic indexes within one collection, unless an override replaces them. */
function hasSingleFieldIndex(
  { collectionGroup, queryScope }: Index,
  { fieldPath, ...mode }: IndexField,
  indexFile: IndexFile,
): boolean {
  const override = indexFile.fieldOverrides.find(
    (candidate) =>
      candidate.collectionGroup === collectionGroup && `${fieldPath}.`.startsWith(`${candidate.fieldPath}.`),
  );
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some((declaredIndex) => isDeepStrictEqual(declaredIndex, { ...mode, queryScope }));
}

function hasIndex(index: Index, indexFile: IndexFile): boolean {
  const [firstField, secondField] = index.fields;
  if (!firstField) return true;
  if (!secondField) return hasSingleFieldIndex(index, firstField, indexFile);
  return indexFile.indexes.some((declaredIndex) => isDeepStrictEqual(declaredIndex, index));
}

export function findMissingIndexes(usedIndexes: Index[], indexFile: IndexFile): Index[] {
  return usedIndexes.filter((index) => !hasIndex(index, indexFile));
}
