import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveList } from '@components/common/LiveList';
import { Section } from '@components/common/Section';
import type { BoardMatches } from '@domain/compare/search/boardSearch';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useSearch } from '@hooks/useSearch';
import { useOnline } from '@hooks/useSession';
import { PaperRow } from '@screens/documents/PaperRow';
import { mapLive } from '@utils/live';
import { GrowingGroup } from './GrowingGroup';
import { OwnNoteRow } from './OwnNoteRow';
import { SearchGaps } from './SearchGaps';
import { TextMatchCard } from './TextMatchCard';

export type SearchResultsProps = {
  typed: string;
  round: number;
  addButtons: ReactNode;
};

type Entry = { id: string; content: ReactElement };

export function SearchResults({
  typed,
  round,
  addButtons,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const online = useOnline();
  const matches = useSearch(typed, round);

  function entriesOf(found: BoardMatches): Entry[] {
    const cards = {
      titles: [
        <GrowingGroup key="titles" items={found.titles} first={4}>
          {paper => <PaperRow key={paper.id} paper={paper} />}
        </GrowingGroup>,
      ],
      notes: [
        <GrowingGroup key="notes" items={found.notes} first={4}>
          {({ note, paper: { id: documentId, title } }) => (
            <OwnNoteRow
              key={note.id}
              note={note}
              where={title}
              onPress={() =>
                navigation.push('Viewer', {
                  documentId,
                  versionId: note.versionId,
                  page: note.page,
                })
              }
            />
          )}
        </GrowingGroup>,
      ],
      texts: found.texts.map(match => (
        <TextMatchCard key={match.paper.id} match={match} typed={typed} />
      )),
    };
    return (['titles', 'notes', 'texts'] as const)
      .filter(name => found[name].length > 0)
      .flatMap(name => [
        <Section
          key={`${name} heading`}
          title={t(`compare.search.sections.${name}`)}
        />,
        ...cards[name],
      ])
      .map(content => ({ id: String(content.key), content }));
  }

  return (
    <LiveList
      live={mapLive(matches, entriesOf)}
      header={
        matches.data && (matches.data.gaps.length > 0 || !online) ? (
          <SearchGaps gaps={matches.data.gaps} addButtons={addButtons} />
        ) : null
      }
      empty={{
        icon: SearchX,
        title: t('compare.search.none'),
        hint: t('compare.search.noneHint'),
      }}
      renderItem={({ content }) => content}
    />
  );
}
