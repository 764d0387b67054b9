import type { Area } from '../core/area';

export const minutesArea: Area = { actions: [] };
