import { readdirSync, readFileSync } from 'node:fs';
import { PROJECT, urlAt } from '../../dev/addresses';

const ASCENDING = "'asc'|direction|'[<>]=?'";
const ANY_USE = `${ASCENDING}|'(?:desc|==|in|array-contains|array-contains-any)'`;

/** The fields that the product's own queries use with one of the operators. */
function fieldsUsedWith(operators: string): string[] {
  const use = new RegExp(`\\[\\s*'(\\w+)',\\s*(?:${operators})`, 'g');
  return ['src', 'domain', 'functions/src'].flatMap(folder =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter(file => /\.tsx?$/.test(file))
      .map(file => readFileSync(`${folder}/${file}`, 'utf8'))
      .flatMap(source => [...source.matchAll(use)])
      .map(([, field]) => field),
  );
}

/** For each query that the emulator has answered, the index that would serve it best. */
export async function indexesUsedOn(firestorePort: number) {
  const response = await fetch(
    `${urlAt(firestorePort)}/emulator/v1/projects/${PROJECT}:indexUsage?database=projects/${PROJECT}/databases/(default)`,
  );
  const { reports } = await response.json();
  return reports.map(({ index: { name, queryScope, fields } }) => ({
    collectionGroup: name.split('/').at(-3),
    queryScope,
    fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

/** The fields that are matched exactly may come in any order. */
function signatureOf({ collectionGroup, queryScope, fields }) {
  const named = fields.map(
    ({ fieldPath, order, arrayConfig }) =>
      `${fieldPath} ${order ?? arrayConfig}`,
  );
  return [collectionGroup, queryScope, named.pop(), ...named.sort()].join();
}

const asOverride = ({ collectionGroup, fields: [{ fieldPath, ...mode }] }) => ({
  collectionGroup,
  fieldPath,
  indexes: ['COLLECTION', 'COLLECTION_GROUP'].map(queryScope => ({
    ...mode,
    queryScope,
  })),
});

/** What production would refuse, although the emulator answers every query. */
export function indexFaults(used, { indexes, fieldOverrides }): string[] {
  const declared = [
    ...indexes,
    ...fieldOverrides.flatMap(({ collectionGroup, fieldPath, ...override }) =>
      override.indexes.map(({ queryScope, ...mode }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, ...mode }],
      })),
    ),
  ].map(signatureOf);
  const [ascending, queried] = [ASCENDING, ANY_USE].map(fieldsUsedWith);

  // The emulator reports an exact match as ascending too, so the source must tell them apart.
  const sorts = ({ fieldPath, order }) =>
    order === 'DESCENDING' || ascending.includes(fieldPath);
  // Within one collection, Firestore serves exact matches by merging its own single-field indexes.
  const isNeeded = ({ queryScope, fields }) =>
    queryScope === 'COLLECTION_GROUP' ||
    (fields.length > 1 && sorts(fields.at(-1)));
  const missing = used
    .filter(index => isNeeded(index) && !declared.includes(signatureOf(index)))
    .map(index =>
      index.fields.length > 1
        ? `Add to "indexes": ${JSON.stringify(index)}`
        : `Add to "fieldOverrides": ${JSON.stringify(asOverride(index))}`,
    );
  const wronglyExempt = fieldOverrides
    .filter(override => override.indexes.length === 0)
    .filter(({ fieldPath }) => queried.includes(fieldPath))
    .map(
      ({ collectionGroup, fieldPath }) =>
        `A query uses ${fieldPath}, which ${collectionGroup} exempts from indexing.`,
    );
  return [...missing, ...wronglyExempt];
}
