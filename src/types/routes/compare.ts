export type CompareRoutes = {
  Compare: { documentId: string; fromVersionId?: string; toVersionId?: string };
  Search: undefined;
};
