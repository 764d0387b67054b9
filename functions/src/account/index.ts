import type { Area } from '../core/area';
import { advanceDeletions } from './deletionRequests';
import { endOtherSignInsAction } from './endOtherSignIns';
import { eraseAccountJob } from './erasure';
import { markAllReadAction } from './markAllRead';
import { setPhotoAction } from './setPhoto';
import { startPhotoUploadAction } from './startPhotoUpload';

export const accountArea: Area = {
  actions: [
    endOtherSignInsAction,
    markAllReadAction,
    setPhotoAction,
    startPhotoUploadAction,
  ],
  jobs: [eraseAccountJob],
  sweeps: [advanceDeletions],
};
