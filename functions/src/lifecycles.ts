import type { Lifecycle } from './core/area';
import { actionItemsLifecycle } from './actionItems/lifecycle';
import { decisionsLifecycle } from './decisions/lifecycle';
import { discussionLifecycle } from './discussion/lifecycle';
import { documentsLifecycle } from './documents/lifecycle';
import { meetingsLifecycle } from './meetings/lifecycle';
import { minutesLifecycle } from './minutes/lifecycle';
import { readerLifecycle } from './reader/lifecycle';
import { surveysLifecycle } from './surveys/lifecycle';
import { travelLifecycle } from './travel/lifecycle';

export const lifecycles: Lifecycle[] = [
  meetingsLifecycle,
  travelLifecycle,
  actionItemsLifecycle,
  documentsLifecycle,
  readerLifecycle,
  surveysLifecycle,
  decisionsLifecycle,
  discussionLifecycle,
  minutesLifecycle,
];
