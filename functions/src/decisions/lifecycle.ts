import type { Lifecycle } from '../core/area';

export const decisionsLifecycle: Lifecycle = {};
