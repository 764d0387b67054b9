import type { Instant } from '../time';

export interface Survey {
  id: string;
  boardId: string;
  title: string;
  kind: 'survey' | 'assessment';
  anonymous: boolean;
  opensAt: Instant;
  closesAt: Instant;
  status: 'draft' | 'open' | 'closed';
}

export interface SurveyCollections {
  surveys: Survey;
}
