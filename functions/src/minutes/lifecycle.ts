import type { Lifecycle } from '../core/area';

export const minutesLifecycle: Lifecycle = {};
