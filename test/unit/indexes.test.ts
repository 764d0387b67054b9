import { indexFaults } from '../support/indexes';

const NOTHING = { indexes: [], fieldOverrides: [] };
const index = (fields: string[], queryScope = 'COLLECTION') => ({
  collectionGroup: 'meetings',
  queryScope,
  fields: fields.map(field => ({
    fieldPath: field.replace('-', ''),
    order: field.startsWith('-') ? 'DESCENDING' : 'ASCENDING',
  })),
});

test('a sorted query needs an index in its own direction, and exact matches need none', () => {
  const soonest = index(['boardId', 'status', 'startAt']);
  const latest = index(['boardId', 'status', '-startAt']);
  expect(
    indexFaults([index(['boardId', 'status']), soonest, latest], {
      ...NOTHING,
      indexes: [index(['status', 'boardId', 'startAt'])],
    }),
  ).toEqual([`Add to "indexes": ${JSON.stringify(latest)}`]);
});

test('a query under every parent needs the override that the check prints', () => {
  const used = [index(['userId'], 'COLLECTION_GROUP')];
  const [fault] = indexFaults(used, NOTHING);
  const fieldOverrides = [JSON.parse(fault.slice(fault.indexOf('{')))];
  expect(indexFaults(used, { ...NOTHING, fieldOverrides })).toEqual([]);
});

test('a field that queries use cannot be exempt', () => {
  const fieldOverrides = [
    { collectionGroup: 'meetings', fieldPath: 'status', indexes: [] },
  ];
  expect(indexFaults([], { ...NOTHING, fieldOverrides })).toEqual([
    'A query uses status, which meetings exempts from indexing.',
  ]);
});
