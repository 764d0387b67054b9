import { useMemo } from 'react';
import { leaveBoard } from '@domain/people/contracts';
import type { Invitation } from '@domain/people/records';
import { t } from '@domain/text';
import type { Live } from '@typings/live';
import { mapLive } from '@utils/live';
import { useAction, useTask } from './useAction';
import { useList } from './useLive';
import { useMembership } from './useSession';

/** By address. Only administrators have any. */
export function useInvitations(): Live<Invitation[]> {
  const { boardId, role } = useMembership();
  const invitations = useList(
    role === 'admin'
      ? {
          boardId,
          collection: 'invitations',
          where: [['boardId', '==', boardId]],
        }
      : null,
  );
  return useMemo(
    () =>
      mapLive(invitations, all =>
        [...all].sort((a, b) => a.email.localeCompare(b.email)),
      ),
    [invitations],
  );
}

/** Leaves the active board after asking. */
export function useLeaveBoard(): () => void {
  const { boardId } = useMembership();
  const leave = useAction(leaveBoard);
  const { run } = useTask();
  return () =>
    run(() => leave({ boardId }), {
      ask: {
        title: t('people.leave.question'),
        message: t('people.leave.message'),
        confirmLabel: t('people.leave.confirm'),
        destructive: true,
      },
      done: t('people.leave.done'),
    });
}
