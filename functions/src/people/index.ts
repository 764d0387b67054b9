import type { Area } from '../core/area';
import { mailCodeJob } from './codes';
import { createBoardAction } from './createBoard';
import { deleteCommitteeAction } from './deleteCommittee';
import { endMemberSignInsAction } from './endMemberSignIns';
import { eraseExpiredCodes } from './erasure';
import { inviteAction } from './invite';
import { joinBoardAction } from './joinBoard';
import { joinWithPasswordAction } from './joinWithPassword';
import { leaveBoardAction } from './leaveBoard';
import { openInvitationAction } from './openInvitation';
import { removeMemberAction } from './removeMember';
import { requestCodeAction } from './requestCode';
import { resendInvitationAction } from './resendInvitation';
import { resetPasswordAction } from './resetPassword';
import { revokeInvitationAction } from './revokeInvitation';
import { saveCommitteeAction } from './saveCommittee';
import { updateBoardAction } from './updateBoard';
import { updateMemberAction } from './updateMember';

export const peopleArea: Area = {
  actions: [
    createBoardAction,
    updateBoardAction,
    inviteAction,
    resendInvitationAction,
    revokeInvitationAction,
    requestCodeAction,
    resetPasswordAction,
    openInvitationAction,
    joinWithPasswordAction,
    joinBoardAction,
    updateMemberAction,
    removeMemberAction,
    endMemberSignInsAction,
    leaveBoardAction,
    saveCommitteeAction,
    deleteCommitteeAction,
  ],
  jobs: [mailCodeJob],
  sweeps: [eraseExpiredCodes],
};
