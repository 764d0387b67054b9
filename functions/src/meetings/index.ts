import type { Area } from '../core/area';

export const meetingsArea: Area = { actions: [] };
