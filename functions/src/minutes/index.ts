import type { Area } from '../core/area';
import { approveMinutes } from './approveMinutes';
import { checkMinutes } from './checkMinutes';
import { circulateMinutes } from './circulateMinutes';
import { exportMinutes } from './exportMinutes';
import { saveMinutesText } from './saveMinutesText';
import { startMinutes } from './startMinutes';

export const minutesArea: Area = {
  actions: [
    startMinutes,
    saveMinutesText,
    circulateMinutes,
    checkMinutes,
    approveMinutes,
    exportMinutes,
  ],
};
