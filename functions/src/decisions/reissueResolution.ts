import * as contracts from '@domain/decisions/contracts';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { boardAction } from '../core/action';
import {
  declarationsOn,
  placeOfWritten,
  storeDeclaration,
} from './declarations';
import { newDraft } from './drafts';
import { onResolution, requireMeetingAhead } from './guards';
import { resolutionsOf } from './votes';

/** Makes one new draft with the same words, papers and recusals, and none of the votes. */
export const reissueResolution = boardAction(contracts.reissueResolution, {
  allow: 'admin',
  ...onResolution,
  async run({ work, target }) {
    if (target.status !== 'withdrawn')
      throw new Refusal(t('decisions.errors.withdrawFirst'));
    const [reissued] = await resolutionsOf(work, 'replacesId', target.id);
    if (reissued) return { resolutionId: reissued.id };
    if (target.meetingId)
      requireMeetingAhead(await work.require('meetings', target.meetingId));

    const draft = work.set(
      'resolutions',
      newDraft(work, { ...target, replacesId: target.id }),
    );
    for (const declared of await declarationsOn(
      work,
      'resolutionId',
      target.id,
    ))
      storeDeclaration(work, placeOfWritten(draft), declared);
    return { resolutionId: draft.id };
  },
});
