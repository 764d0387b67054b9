import type { Area } from '../core/area';
import { purgeInboxJob } from './removal';

export const peopleArea: Area = { actions: [], jobs: [purgeInboxJob] };
