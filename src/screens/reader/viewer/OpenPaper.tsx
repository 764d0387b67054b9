import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';
import {
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PageSize } from '@domain/documents/pageText';
import type { BoardBook } from '@domain/reader/book';
import { useAnnotationEditor } from '@hooks/useAnnotationEditor';
import { useVersionNotes } from '@hooks/useAnnotations';
import type { ReadingPlace } from '@hooks/useReadingPlace';
import { FindBar } from '@screens/compare/FindBar';
import { Page } from '@screens/shared/Page';
import { useBackButton } from '@screens/shared/useBackButton';
import { themedStyles } from '@theme/ThemeProvider';
import { dotted } from '@utils/dotted';
import { trayHeight } from '../tray/ToolTray';
import { Desk, type DeskProps } from './Desk';
import { PaperNotices } from './PaperNotices';
import { ViewerSheets, type OpenSheet } from './ViewerSheets';

const NO_HITS: DeskProps['hits'] = [];

export type OpenPaperProps = {
  place: ReadingPlace;
  book: BoardBook | undefined;
  find: string | undefined;
};

/** The viewer of a paper that the person may read. */
export function OpenPaper({ place, book, find }: OpenPaperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { paper, version, page, goToPage } = place;
  const notes = useVersionNotes(version);
  const editor = useAnnotationEditor(version, goToPage);
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const [finding, setFinding] = useState(find !== undefined);
  // Someone who came from a search goes straight back to its results.
  useBackButton(finding && find === undefined, () => setFinding(false));
  const [hits, setHits] = useState(NO_HITS);
  const [sought, setSought] = useState<DeskProps['sought']>(null);

  const room = useRef<ComponentRef<typeof View>>(null);
  const [{ width, height }, setRoom] = useState<PageSize>({
    width: 0,
    height: 0,
  });
  const stage = useMemo(
    () => ({ width, height, covered: trayHeight(width) }),
    [width, height],
  );
  // Measured before the first frame, so that the page does not wait for a layout event.
  useLayoutEffect(() => {
    if (room.current) setRoom(room.current.getBoundingClientRect());
  }, []);

  function open(next: OpenSheet): void {
    // A version that arrives must not replace the one that a note is being written on.
    if (next) goToPage(page);
    setSheet(next);
  }

  return (
    <Page
      title={paper.title}
      subtitle={dotted(
        t('common.version', { version: version.version }),
        book && t('reader.book.title'),
      )}
      titleAction={
        book && {
          label: t('reader.book.contents'),
          onPress: () => setSheet('contents'),
        }
      }
      actions={[
        {
          icon: Search,
          label: t('reader.viewer.find'),
          onPress: () => setFinding(!finding),
        },
        {
          icon: Ellipsis,
          label: t('common.moreActions'),
          onPress: () => setSheet('menu'),
        },
      ]}
    >
      <View key={version.id}>
        <PaperNotices place={place} />
        {finding && (
          <FindBar
            version={version}
            initialQuery={find}
            page={page}
            onGoToPage={goToPage}
            onMarks={setHits}
            onClose={() => setFinding(false)}
          />
        )}
      </View>
      <View
        ref={room}
        style={styles.room}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setRoom(layout)
        }
      >
        {width > 0 && (
          <Desk
            place={place}
            stage={stage}
            notes={notes}
            editor={editor}
            hits={finding ? hits : NO_HITS}
            sought={sought}
            paused={sheet === 'contents'}
            onOpen={open}
          />
        )}
      </View>
      <ViewerSheets
        sheet={sheet}
        place={place}
        book={book}
        notes={notes}
        editor={editor}
        onOpen={open}
        onSeek={annotation => setSought({ annotation })}
      />
    </Page>
  );
}

const useStyles = themedStyles(colors => ({
  room: { flex: 1, overflow: 'hidden', backgroundColor: colors.navyTint },
}));
