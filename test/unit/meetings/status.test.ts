import fc from 'fast-check';
import { isRsvpOpen, reminderTime } from '@domain/meetings/rsvp';
import { meetingStatusAt, statusAfter } from '@domain/meetings/status';
import { DAY } from '@domain/time';

fc.configureGlobal({ seed: 4 });

const STEPS = ['publish', 'start', 'end', 'cancel'];
const startAt = 1000;

test.each([
  ['draft', 0, { publish: 'scheduled', cancel: 'cancelled' }],
  ['draft', startAt, { publish: 'scheduled', cancel: 'cancelled' }],
  ['scheduled', startAt - 1, { start: 'in_progress', cancel: 'cancelled' }],
  ['scheduled', startAt, { end: 'completed' }],
  ['in_progress', 0, { end: 'completed' }],
  ['completed', startAt, {}],
  ['cancelled', 0, {}],
])('a %s meeting at time %i allows only %j', (status, now, allowed) => {
  const outcomes = STEPS.map(step => [
    step,
    statusAfter({ status, startAt }, step, now),
  ]);
  expect(Object.fromEntries(outcomes.filter(([, next]) => next))).toEqual(
    allowed,
  );
});

test('whatever is tapped and however time passes, a meeting only moves forward', () => {
  const LIVES = /^draft( scheduled)?( cancelled| in_progress( completed)?)?$/;
  const events = fc.array(fc.oneof(fc.constantFrom(...STEPS), fc.nat(600)), {
    maxLength: 20,
  });
  fc.assert(
    fc.property(events, happenings => {
      const meeting = { status: 'draft', startAt, rsvpDeadline: null };
      const life = ['draft'];
      let now = 0;
      for (const event of happenings) {
        if (typeof event === 'number') now += event;
        else
          meeting.status = statusAfter(meeting, event, now) ?? meeting.status;
        const status = meetingStatusAt(meeting, now);
        if (status !== life.at(-1)) life.push(status);
        expect(isRsvpOpen(meeting, now)).toBe(status === 'scheduled');
      }
      expect(life.join(' ')).toMatch(LIVES);
    }),
  );
});

test('a reminder comes after the invitation, and within a day before the deadline', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 90 * DAY }), rsvpDeadline => {
      const at = reminderTime({ rsvpDeadline, startAt: 100 * DAY }, 0);
      expect(at).toBeGreaterThanOrEqual(Math.max(1, rsvpDeadline - DAY));
      expect(at).toBeLessThan(rsvpDeadline);
    }),
  );
});
