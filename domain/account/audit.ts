import moment from 'moment-timezone';
import { en } from '../../locales/en';
import type { ActionName, Subject } from '../contract';
import type { Filter, Selection } from '../selection';
import type { AuditEntry } from '../serverRecords';
import { t } from '../text';
import type { Day } from '../time';

/** An empty part leaves the log unfiltered by it. */
export interface AuditFilter {
  subject: Subject | '';
  actorId: string;
  /** The last day to show. */
  until: Day;
}

export const WHOLE_LOG: AuditFilter = { subject: '', actorId: '', until: '' };

export function auditSelection(
  boardId: string,
  { subject, actorId, until }: AuditFilter,
  zone: string,
): Selection<keyof AuditEntry> {
  const where: Filter<keyof AuditEntry>[] = [['boardId', '==', boardId]];
  if (subject) where.push(['subject', '==', subject]);
  if (actorId) where.push(['actorId', '==', actorId]);
  if (until)
    where.push(['at', '<=', moment.tz(until, zone).endOf('day').valueOf()]);
  return { where, orderBy: ['at', 'desc'] };
}

/** Each area labels its own actions, at `<area>.audit.<name>`. */
export function auditLabel(action: ActionName): string {
  const [, name] = action.split('.');
  return t(
    Object.keys(en).map(area => `${area}.audit.${name}`),
    // A newer server may log an action that this app does not know.
    { defaultValue: t('account.auditLog.unknownAction') },
  );
}
