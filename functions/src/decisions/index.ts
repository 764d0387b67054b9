import type { Area } from '../core/area';
import { castVote } from './castVote';
import { closeVote } from './closeVote';
import { decideDueResolutions } from './decide';
import { declareConflict } from './declareConflict';
import { deleteInterest } from './deleteInterest';
import { deleteResolution } from './deleteResolution';
import { exportRegister } from './exportRegister';
import { openVote } from './openVote';
import { recordHands } from './recordHands';
import { reissueResolution } from './reissueResolution';
import { remindVoters } from './remindVoters';
import { removeDeclaration } from './removeDeclaration';
import { saveInterest } from './saveInterest';
import { saveResolution } from './saveResolution';
import { takeRollCall } from './takeRollCall';
import { withdrawResolution } from './withdrawResolution';

export const decisionsArea: Area = {
  actions: [
    takeRollCall,
    saveResolution,
    deleteResolution,
    openVote,
    castVote,
    recordHands,
    remindVoters,
    closeVote,
    withdrawResolution,
    reissueResolution,
    exportRegister,
    declareConflict,
    removeDeclaration,
    saveInterest,
    deleteInterest,
  ],
  sweeps: [decideDueResolutions],
};
