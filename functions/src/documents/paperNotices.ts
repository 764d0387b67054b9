import type { Paper } from '@domain/documents/records';
import type { Meeting } from '@domain/meetings/records';
import { t } from '@domain/text';
import { formatInstant } from '@domain/time';
import type { Notice } from '../core/notify';

export type PaperChange = 'added' | 'replaced';

const about = ({
  id,
  boardId,
}: Paper): Pick<Notice, 'boardId' | 'topic' | 'link'> => ({
  boardId,
  topic: 'documents',
  link: { type: 'document', id },
});

export const lateNoticeKey = ({ id }: Paper): string => `late-${id}`;

/** Only the mail names the meeting: the line in the inbox outlasts its being moved or hidden. */
export function lateNotice(
  [paper, ...others]: Paper[],
  change: PaperChange,
  meeting: Meeting,
): Notice {
  const body = t(`documents.notices.${change}Body`, {
    version: paper.currentVersion,
  });
  const more = t('documents.notices.openTheApp', {
    date: formatInstant(meeting.startAt, 'longDate', meeting.timeZone),
  });
  return {
    ...about(paper),
    key: lateNoticeKey(paper),
    title: t(
      `documents.notices.${others.length > 0 ? 'severalAdded' : change}`,
      { title: paper.title },
    ),
    body,
    mail: () => ({ text: `${body}\n\n${more}` }),
  };
}

/** Papers that come together and in time share a line, which opens the last, and send no mail. */
export function batchNotice(papers: Paper[]): Notice {
  const last = papers[papers.length - 1];
  const alone = last.versionCount > 1 ? 'newVersion' : 'newPaper';
  return {
    ...about(last),
    key: `new-${papers[0].id}`,
    title: t(`documents.notices.${papers.length > 1 ? 'several' : alone}`, {
      title: last.title,
    }),
    body: t('documents.notices.ready'),
    mail: false,
  };
}
