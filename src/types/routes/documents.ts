export type DocumentsRoutes = {
  Folder: { folderId: string };
  Paper: { documentId: string };
  Upload: { meetingId?: string; folderId?: string; documentId?: string };
};
