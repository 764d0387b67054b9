import type { CollectionName, Collections } from '@domain/collections';
import { isSelected } from '@domain/selection';
import { database, type SelectionOf } from './Reader';
import { transact, type Work } from './Work';

/**
 * Runs the step on each selected record in turn, in a transaction of its own, if the
 * record is still selected by then. One that fails holds up none of the others.
 */
export async function sweepEach<Name extends CollectionName>(
  name: Name,
  selection: SelectionOf<Name>,
  step: (work: Work, record: Collections[Name]) => unknown,
): Promise<void> {
  const failures: Error[] = [];
  for (const { id } of await database.list(name, selection)) {
    await transact(async work => {
      const record = await work.get(name, id);
      if (record && isSelected(record, selection)) await step(work, record);
    }).catch(cause =>
      failures.push(new Error(`${name}/${id}: ${cause}`, { cause })),
    );
  }
  if (failures.length > 0)
    throw new AggregateError(
      failures,
      failures.map(({ message }) => message).join('; '),
    );
}
