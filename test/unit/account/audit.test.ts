import { auditLabel, auditSelection, WHOLE_LOG } from '@domain/account/audit';
import { actions } from '../../../functions/src/areas';
import { en } from '../../../locales/en';

test('every audited action has a label', () => {
  const audited = actions
    .filter(action => action.audited)
    .map(({ contract }) => contract.name);
  const unknown = auditLabel('people.fromANewerServer');
  expect(unknown).toBe('Made a change');
  expect(audited).toContain('account.postAnnouncement');
  expect(audited.filter(name => auditLabel(name) === unknown)).toEqual([]);
});

test('no two areas label the same name', () => {
  const names = Object.values(en).flatMap(area =>
    Object.keys(area.audit ?? {}),
  );
  expect(names).toEqual([...new Set(names)]);
});

test('"up to" includes the whole of that day where the reader is', () => {
  const { where } = auditSelection(
    'board',
    { ...WHOLE_LOG, until: '2027-03-14' },
    'America/New_York',
  );
  expect(where).toContainEqual([
    'at',
    '<=',
    Date.parse('2027-03-15T04:00Z') - 1,
  ]);
});
