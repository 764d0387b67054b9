import type { Area } from '../core/area';

export const documentsArea: Area = { actions: [] };
