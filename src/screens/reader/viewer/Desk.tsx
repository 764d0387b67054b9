import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Box } from '@domain/documents/pageText';
import { boundsOf } from '@domain/reader/geometry';
import { marksOf } from '@domain/reader/marks';
import type { Annotation } from '@domain/reader/records';
import type { AnnotationEditor } from '@hooks/useAnnotationEditor';
import type { VersionNotes } from '@hooks/useAnnotations';
import { useKeptText } from '@hooks/usePaperFile';
import { useReadingLog } from '@hooks/useReadingLog';
import { leafKey, type Leaf, type ReadingPlace } from '@hooks/useReadingPlace';
import { useWatermark } from '@hooks/useWatermark';
import { useBackButton } from '@screens/shared/useBackButton';
import type { StageSize } from '../stage/framing';
import type { OverlayContent } from '../stage/PageOverlay';
import { Stage } from '../stage/Stage';
import { useFittedPage } from '../stage/useFittedPage';
import { useMarking } from '../stage/useMarking';
import { useZoom } from '../stage/useZoom';
import { ToolTray } from '../tray/ToolTray';
import { FileStatus } from './FileStatus';
import { StageTags } from './StageTags';
import type { OpenSheet } from './ViewerSheets';

const NONE: never[] = [];
/** The tray waits this long, so that it is built while the renderer works on the first page. */
const RENDERERS_START = 80;

export type DeskProps = {
  place: ReadingPlace;
  stage: StageSize;
  notes: VersionNotes;
  editor: AnnotationEditor;
  hits: { page: number; boxes: Box[]; current: boolean }[];
  /** The last jump from the list of notes. */
  sought: { annotation: Annotation } | null;
  /** Ends the sitting, which brings the reader's progress up to date. */
  paused: boolean;
  onOpen(sheet: OpenSheet): void;
};

/** The pages, with the tools that float over them. */
export function Desk({
  place,
  stage,
  notes,
  editor,
  hits,
  sought,
  paused,
  onOpen,
}: DeskProps): ReactElement {
  const { t } = useTranslation();
  const { paper, version, page } = place;
  const key = leafKey(place);
  const [shownKey, setShownKey] = useState('');
  const [failedKey, setFailedKey] = useState('');
  const [trayHidden, setTrayHidden] = useState(false);
  const [trayDue, setTrayDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setTrayDue(true), RENDERERS_START);
    return () => clearTimeout(timer);
  }, []);
  const watermark = useWatermark();
  const zoom = useZoom(key, useFittedPage(place, stage), stage);
  const marking = useMarking({
    leaf: place,
    zoom,
    editor,
    annotations: notes.byPage.get(page) ?? NONE,
    onOpen,
    onTapBlank: () => setTrayHidden(!trayHidden),
  });
  useBackButton(marking.tool !== null, () => marking.chooseTool(null));
  useReadingLog(paper, version, shownKey === key ? page : null, paused);
  useKeptText(shownKey.startsWith(version.id) ? version : null);

  // Once a tool is in hand, a version that arrives must not replace the page under it.
  const stay = useEffectEvent(() => place.goToPage(page));
  useEffect(() => {
    if (marking.tool) stay();
  }, [marking.tool]);

  const reveal = useEffectEvent(
    (box: Box | undefined) => box && zoom.reveal(box),
  );
  const currentHit = hits.find(hit => hit.current && hit.page === page);
  useEffect(() => reveal(currentHit?.boxes[0]), [currentHit]);
  useEffect(() => {
    marksOf(sought ? [sought.annotation] : []).forEach(({ geometry }) =>
      reveal(boundsOf(geometry)),
    );
  }, [sought]);

  function overlayOf(leaf: Leaf): OverlayContent {
    const sameVersion = leaf.version.id === version.id;
    const found = sameVersion
      ? hits.filter(hit => hit.page === leaf.page)
      : NONE;
    return {
      watermark,
      annotations: (sameVersion && notes.byPage.get(leaf.page)) || NONE,
      draft: leaf === place ? marking.draft : null,
      found: found.length > 0 ? found : NONE,
    };
  }

  return (
    <>
      <Stage
        place={place}
        zoom={zoom}
        marking={marking}
        shown={shownKey === key}
        overlayOf={overlayOf}
        onShown={setShownKey}
        onFailed={setFailedKey}
      />
      <FileStatus
        version={version}
        undrawable={failedKey === key}
        onReopen={() => setFailedKey('')}
      />
      <StageTags
        documentId={paper.id}
        hint={marking.tool && t(`reader.tools.hints.${marking.tool}`)}
      />
      {trayDue && !trayHidden && (
        <ToolTray
          place={place}
          zoom={zoom}
          marking={marking}
          editor={editor}
          onAskPage={() => onOpen('goToPage')}
          onListNotes={() => onOpen('notes')}
        />
      )}
    </>
  );
}
