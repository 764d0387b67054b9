export type ReaderRoutes = {
  Viewer: {
    documentId: string;
    versionId?: string;
    page?: number;
    find?: string;
  };
  BoardBook: { meetingId: string };
  EngagementOverview: undefined;
  Engagement: { documentId: string };
  Storage: undefined;
};
