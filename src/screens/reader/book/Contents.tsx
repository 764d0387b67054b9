import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, type RowProps } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import { Tag } from '@components/common/Tag';
import { percentOf } from '@domain/percent';
import type { Chapter } from '@domain/reader/book';
import { dotted } from '@utils/dotted';

const TAG_TONES = {
  recused: 'grey',
  unread: 'grey',
  updated: 'gold',
  opened: 'navy',
} as const;

export type ContentsProps = {
  chapters: Chapter[];
  /** The paper that is being read. */
  openId?: string;
  onOpen(documentId: string): void;
};

/** A board book's papers in agenda order, with the reader's progress in each. */
export function Contents({
  chapters,
  openId,
  onOpen,
}: ContentsProps): ReactElement {
  const { t } = useTranslation();

  function tileOf({
    paper,
    state,
    pagesRead,
    pageCount,
  }: Chapter): Pick<RowProps, 'icon' | 'tone'> {
    if (paper.id === openId) return { icon: BookOpen, tone: 'gold' };
    if (state === 'recused') return { icon: Lock, tone: 'grey' };
    return pagesRead === pageCount
      ? { icon: Check, tone: 'green' }
      : { icon: FileText };
  }

  return (
    <RowGroup>
      {chapters.map(chapter => {
        const { paper, item, state, pagesRead, pageCount } = chapter;
        const label =
          state === 'opened'
            ? t('reader.percent', {
                percent: percentOf(pagesRead, pageCount),
              })
            : t(`reader.book.${state}`);
        const pages = t('common.pages', { count: pageCount });
        return (
          <Row
            key={paper.id}
            compact
            {...tileOf(chapter)}
            title={paper.title}
            detail={
              item
                ? dotted(
                    t('reader.book.item', { position: item.position }),
                    pages,
                  )
                : pages
            }
            tag={
              <Tag
                label={label}
                tone={pagesRead === pageCount ? 'green' : TAG_TONES[state]}
              />
            }
            onPress={state === 'recused' ? undefined : () => onOpen(paper.id)}
          />
        );
      })}
    </RowGroup>
  );
}
