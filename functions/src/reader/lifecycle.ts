import type { Lifecycle } from '../core/area';

export const readerLifecycle: Lifecycle = {};
