import type { Lifecycle } from '../core/area';

export const discussionLifecycle: Lifecycle = {};
