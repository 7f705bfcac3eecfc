import { findMissingIndexes } from './findMissingIndexes';

function buildIndex(queryScope, ...fieldPaths) {
  return {
    collectionGroup: 'posts',
    queryScope,
    fields: fieldPaths.map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
  };
}

const INDEX_FILE = {
  indexes: [buildIndex('COLLECTION', 'groupId', 'createdAt')],
  fieldOverrides: [{ collectionGroup: 'posts', fieldPath: 'event', indexes: [] }],
};

it.each([
  ['a declared composite index', buildIndex('COLLECTION', 'groupId', 'createdAt')],
  ['an automatic single-field index', buildIndex('COLLECTION', 'authorId')],
])('accepts %s', (_, index) => {
  expect(findMissingIndexes([index], INDEX_FILE)).toEqual([]);
});

it.each([
  ['an undeclared composite index', buildIndex('COLLECTION', 'authorId', 'createdAt')],
  ['a single field across a collection group', buildIndex('COLLECTION_GROUP', 'authorId')],
  ['a field inside an exempted map', buildIndex('COLLECTION', 'event.type')],
])('reports %s', (_, index) => {
  expect(findMissingIndexes([index], INDEX_FILE)).toEqual([index]);
});
