import type { Area } from '../core/area';
import { cancelUploadAction } from './cancelUpload';
import { createFolderAction } from './createFolder';
import { deleteFolderAction } from './deleteFolder';
import { editFolderAction } from './editFolder';
import { editPaperAction } from './editPaper';
import { publishUploadAction } from './publishUpload';
import { restorePaperAction } from './restorePaper';
import { restoreVersionAction } from './restoreVersion';
import { setPaperAccessAction } from './setPaperAccess';
import { startUploadAction } from './startUpload';
import { removeUploadJob, sweepAbandonedUploads } from './uploads';
import { withdrawPaperAction } from './withdrawPaper';
import { withdrawVersionAction } from './withdrawVersion';

export const documentsArea: Area = {
  actions: [
    startUploadAction,
    cancelUploadAction,
    publishUploadAction,
    editPaperAction,
    setPaperAccessAction,
    withdrawPaperAction,
    restorePaperAction,
    withdrawVersionAction,
    restoreVersionAction,
    createFolderAction,
    editFolderAction,
    deleteFolderAction,
  ],
  jobs: [removeUploadJob],
  sweeps: [sweepAbandonedUploads],
};
