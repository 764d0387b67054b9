import Eraser from 'lucide-react-native/icons/eraser';
import Highlighter from 'lucide-react-native/icons/highlighter';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import PenLine from 'lucide-react-native/icons/pen-line';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@components/buttons/IconButton';
import { Inline } from '@components/common/Layout';
import { useTask } from '@hooks/useAction';
import type { AnnotationEditor } from '@hooks/useAnnotationEditor';
import type { ReadingPlace } from '@hooks/useReadingPlace';
import { sizes } from '@theme/metrics';
import { corners } from '@theme/radius';
import { elevation } from '@theme/shadows';
import { space } from '@theme/spacing';
import { themedStyles } from '@theme/ThemeProvider';
import { MAX_ZOOM } from '../stage/framing';
import type { Marking } from '../stage/useMarking';
import type { Zoom } from '../stage/useZoom';
import { Pager } from './Pager';
import { Swatches } from './Swatches';
import { ToolButton } from './ToolButton';

const TOOLS = [
  ['highlight', Highlighter],
  ['note', MessageSquarePlus],
  ['ink', PenLine],
] as const;
const ZOOM_STEP = 1.5;
const ONE_ROW_FROM = 620;

/** How much of a stage this wide the tray covers. */
export const trayHeight = (stageWidth: number): number =>
  (stageWidth < ONE_ROW_FROM ? 2 : 1) * sizes.touch + space.lg;

export type ToolTrayProps = {
  place: ReadingPlace;
  zoom: Zoom;
  marking: Marking;
  editor: AnnotationEditor;
  onAskPage(): void;
  onListNotes(): void;
};

function ToolOptions({
  marking,
  editor,
}: Pick<ToolTrayProps, 'marking' | 'editor'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { run } = useTask();
  const erasing = marking.tool === 'eraser';
  const drawing = erasing || marking.tool === 'ink';
  return (
    <Inline gap="none" style={styles.options}>
      <Swatches
        look={drawing ? 'ink' : 'marker'}
        colors={marking.colors}
        value={erasing ? null : marking.color}
        onChange={marking.chooseColor}
      />
      {drawing && (
        <ToolButton
          icon={Eraser}
          label={t('reader.tools.eraser')}
          on={erasing}
          onPress={() => marking.chooseTool(erasing ? 'ink' : 'eraser')}
        />
      )}
      <View style={styles.divider} />
      {(
        [
          ['undo', Undo2],
          ['redo', Redo2],
        ] as const
      ).map(([name, icon]) => {
        const step = editor[name];
        return (
          <IconButton
            key={name}
            variant="bareOnNavy"
            icon={icon}
            label={t(`reader.tools.${name}`)}
            disabled={!step}
            onPress={() => step && run(step)}
          />
        );
      })}
    </Inline>
  );
}

/** Floats over the foot of the stage: pages, tools and zoom, under the chosen tool's options. */
export function ToolTray({
  place,
  zoom,
  marking,
  editor,
  onAskPage,
  onListNotes,
}: ToolTrayProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const oneRow = zoom.stage.width >= ONE_ROW_FROM;
  const chosen = marking.tool === 'eraser' ? 'ink' : marking.tool;
  return (
    <View style={styles.float}>
      {chosen && <ToolOptions marking={marking} editor={editor} />}
      <View style={[styles.tray, oneRow && styles.oneRow]}>
        <View style={oneRow && styles.grow}>
          <Pager place={place} onAskPage={onAskPage} />
        </View>
        {oneRow && <View style={styles.divider} />}
        <Inline gap="none" style={oneRow && styles.toolsInRow}>
          {TOOLS.map(([tool, icon]) => (
            <ToolButton
              key={tool}
              icon={icon}
              label={t(`reader.tools.${tool}`)}
              caption={t(`reader.tools.captions.${tool}`)}
              on={chosen === tool}
              onPress={() => marking.chooseTool(chosen === tool ? null : tool)}
            />
          ))}
          <ToolButton
            caption={t('reader.notes.open')}
            icon={NotebookText}
            label={t('reader.notes.open')}
            onPress={onListNotes}
          />
          <IconButton
            variant="bareOnNavy"
            icon={ZoomOut}
            label={t('reader.viewer.zoomOut')}
            disabled={zoom.scale <= 1}
            onPress={() => zoom.zoomTo(zoom.scale / ZOOM_STEP)}
          />
          <IconButton
            variant="bareOnNavy"
            icon={ZoomIn}
            label={t('reader.viewer.zoomIn')}
            disabled={zoom.scale >= MAX_ZOOM}
            onPress={() => zoom.zoomTo(zoom.scale * ZOOM_STEP)}
          />
        </Inline>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  float: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    alignItems: 'center',
    gap: 6,
    pointerEvents: 'box-none',
  },
  tray: {
    width: '100%',
    maxWidth: sizes.content,
    padding: space.xs - 1,
    borderWidth: 1,
    borderColor: colors.glass,
    borderRadius: corners.panel,
    backgroundColor: colors.navy,
    boxShadow: elevation.floating,
  },
  oneRow: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  toolsInRow: { width: '52%' },
  options: {
    paddingHorizontal: space.xs,
    borderRadius: corners.round,
    backgroundColor: colors.navyMid,
    boxShadow: elevation.floating,
  },
  divider: {
    width: 1,
    height: 24,
    marginHorizontal: space.xs,
    backgroundColor: colors.glass,
  },
}));
