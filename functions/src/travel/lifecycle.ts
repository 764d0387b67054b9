import type { Lifecycle } from '../core/area';

export const travelLifecycle: Lifecycle = {};
