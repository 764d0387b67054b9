import type { Area } from '../core/area';

export const peopleArea: Area = { actions: [] };
