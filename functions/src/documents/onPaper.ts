import type { Paper } from '@domain/documents/records';
import type { Reader } from '../core/Reader';

/** For an administrator's action on one paper, logged under that paper's title. */
export const onPaper = {
  allow: 'admin',
  target: (
    reader: Reader,
    { documentId }: { documentId: string },
  ): Promise<Paper> => reader.require('documents', documentId),
  audit: ({ target }: { target: Paper }): string => target.title,
} as const;
