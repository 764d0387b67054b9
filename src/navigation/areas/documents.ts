import { FolderScreen } from '@screens/documents/folders/FolderScreen';
import { PaperScreen } from '@screens/documents/paper/PaperScreen';
import { UploadScreen } from '@screens/documents/upload/UploadScreen';
import type { DocumentsRoutes } from '@typings/routes/documents';
import type { ScreenTable } from '../screenTable';

export const documentsScreens: ScreenTable<DocumentsRoutes> = {
  Folder: { component: FolderScreen },
  Paper: { component: PaperScreen },
  Upload: { component: UploadScreen, rises: true },
};
