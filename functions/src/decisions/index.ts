import type { Area } from '../core/area';

export const decisionsArea: Area = { actions: [] };
