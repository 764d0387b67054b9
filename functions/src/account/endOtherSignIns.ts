import { endOtherSignIns } from '@domain/account/contracts';
import { accountAction } from '../core/action';
import { endSignIns } from '../people/signIns';

export const endOtherSignInsAction = accountAction(endOtherSignIns, {
  run: ({ work, userId, authTime }) => endSignIns(work, userId, authTime),
});
