import * as contracts from '@domain/decisions/contracts';
import { boardAction } from '../core/action';
import { notFound } from '../core/Reader';

export const deleteInterest = boardAction(contracts.deleteInterest, {
  allow: 'anyMember',
  target: (reader, { interestId }) => reader.require('interests', interestId),
  audit: () => '',
  run({ work, caller, target }) {
    if (target.userId !== caller.userId) throw notFound();
    work.delete('interests', target.id);
  },
});
