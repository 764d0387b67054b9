import type { Lifecycle } from '../core/area';

export const meetingsLifecycle: Lifecycle = {};
