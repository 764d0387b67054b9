export type DocumentsRoutes = {
  Paper: { documentId: string };
  Upload: { meetingId?: string; folderId?: string; documentId?: string };
};
