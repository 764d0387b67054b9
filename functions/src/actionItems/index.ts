import type { Area } from '../core/area';

export const actionItemsArea: Area = { actions: [] };
