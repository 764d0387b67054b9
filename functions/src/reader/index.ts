import type { Area } from '../core/area';
import { remindToRead } from './remindToRead';

export const readerArea: Area = { actions: [remindToRead] };
