import type { Platform } from '@typings/platform';
import { useServices } from './useServices';

export const usePlatform = (): Platform => useServices().platform;
