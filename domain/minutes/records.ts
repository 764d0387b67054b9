/** Its id is the meeting's. */
export interface Minutes {
  id: string;
  boardId: string;
  status: 'draft' | 'circulated' | 'approved';
}

export interface MinutesCollections {
  minutes: Minutes;
}
