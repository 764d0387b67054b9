import type { Area } from '../core/area';

export const readerArea: Area = { actions: [] };
