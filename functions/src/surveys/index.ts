import type { Area } from '../core/area';

export const surveysArea: Area = { actions: [] };
