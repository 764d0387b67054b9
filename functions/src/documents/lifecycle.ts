import type { Lifecycle } from '../core/area';

export const documentsLifecycle: Lifecycle = {};
