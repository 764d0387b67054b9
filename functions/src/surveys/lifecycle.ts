import type { Lifecycle } from '../core/area';

export const surveysLifecycle: Lifecycle = {};
