import type { Notification } from '@domain/account/records';
import type { FieldOf, Filter } from '@domain/selection';
import type { ListSource } from '@typings/source';
import type { NoticeSubject } from '@utils/noticeRoutes';
import type { Services } from './services';

export const ALERTS_ALLOWED = 'alertsAllowed';

type Wanted = Pick<Notification, 'boardId' | 'userId'> & Partial<Notification>;

/** A person's notices on one board that have the given fields. */
export function noticesWith(fields: Wanted): ListSource<'notifications'> {
  return {
    boardId: fields.boardId,
    collection: 'notifications',
    where: Object.entries(fields).map(
      ([field, value]) => [field, '==', value] as Filter<FieldOf<Notification>>,
    ),
  };
}

/** A failure is only reported: the notices stay unread, and nothing is lost. */
export async function markSubjectRead(
  { records, platform }: Services,
  subject: NoticeSubject & Pick<Notification, 'boardId' | 'userId'>,
): Promise<void> {
  try {
    const unread = await records.fetchList(
      noticesWith({ ...subject, read: false }),
    );
    await Promise.all(
      unread.map(({ id }) =>
        records.update('notifications', { id, read: true }),
      ),
    );
  } catch (error) {
    platform.crashReporter.capture(error, 'sync');
  }
}

/** The answer is remembered, so that a refusal is not met with the question at every start. */
export async function askForAlerts({
  platform,
  memory,
  saved,
}: Services): Promise<boolean> {
  const allowed = (await platform.notifier?.requestPermission()) ?? false;
  memory.write(ALERTS_ALLOWED, allowed);
  saved.queryClient.setQueryData([ALERTS_ALLOWED], allowed);
  return allowed;
}
