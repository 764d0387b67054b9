import { onDocumentWritten } from 'firebase-functions/firestore';
import { transact } from '../core/Work';
import { tellOfComment } from './commentNotices';

export const commentWritten = onDocumentWritten(
  { document: 'comments/{commentId}', retry: true },
  ({ params, data }) =>
    transact(work =>
      tellOfComment(work, params.commentId, data?.before.data()?.text ?? null),
    ),
);
