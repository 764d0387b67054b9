import type { Lifecycle } from '../core/area';

export const actionItemsLifecycle: Lifecycle = {};
