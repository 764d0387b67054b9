import fc from 'fast-check';
import { actionItemFields } from '@domain/actionItems/contracts';
import { isOverdue, reminderFor } from '@domain/actionItems/due';
import { ACTION_ITEM_STATUSES } from '@domain/actionItems/records';
import { addDays, dayIn, timeZoneNames } from '@domain/time';

test('at 23:30 on 8 March in New York, the 7th is overdue and the 8th and 9th are not', () => {
  const today = dayIn(Date.parse('2027-03-09T04:30Z'), 'America/New_York');
  expect(
    ['2027-03-07', '2027-03-08', '2027-03-09'].map(dueDate =>
      isOverdue({ status: 'open', dueDate }, today),
    ),
  ).toEqual([true, false, false]);
});

test('only open and started items can be overdue', () => {
  expect(
    ACTION_ITEM_STATUSES.filter(status =>
      isOverdue({ status, dueDate: '2027-01-01' }, '2027-02-01'),
    ),
  ).toEqual(['open', 'in_progress']);
});

test('in any zone, the reminder comes on the due date and never in the past', () => {
  const now = Date.parse('2027-03-10T12:00Z');
  fc.assert(
    fc.property(
      fc.constantFrom(...timeZoneNames()),
      fc.integer({ min: 1, max: 400 }),
      (zone, days) => {
        const today = dayIn(now, zone);
        expect(dayIn(reminderFor(addDays(today, days), zone, now), zone)).toBe(
          addDays(today, days),
        );
        expect(reminderFor(addDays(today, -days), zone, now)).toBeNull();
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ['title', '   '],
  ['title', 'x'.repeat(201)],
  ['ownerUserId', ''],
  ['dueDate', '2027-02-30'],
])('a bad %s is refused on its field', (field, value) => {
  const { error } = actionItemFields.safeParse({
    title: 'Report',
    ownerUserId: 'max',
    dueDate: '2027-03-01',
    [field]: value,
  });
  expect(error.issues[0].path).toEqual([field]);
});
