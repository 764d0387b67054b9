export type ReaderRoutes = {
  Viewer: {
    documentId: string;
    versionId?: string;
    page?: number;
    find?: string;
    /** Reads on through the other papers of this meeting's board book. */
    meetingId?: string;
  };
  BoardBook: { meetingId: string };
  EngagementOverview: undefined;
  Engagement: { documentId: string };
  Preparation: { meetingId: string };
  Storage: undefined;
};
