import type { Area } from '../core/area';

export const discussionArea: Area = { actions: [] };
