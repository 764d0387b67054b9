import { useRef, useState } from 'react';
import type { PageText } from '@domain/documents/pageText';
import { COLORS_OF, newAnnotation } from '@domain/reader/annotations';
import { isOnPage, type Point } from '@domain/reader/geometry';
import { highlightOfDrag } from '@domain/reader/highlights';
import { erased, joinedDrawing, strokeOf } from '@domain/reader/ink';
import { annotationAt, marksOf } from '@domain/reader/marks';
import type { Annotation, Geometry, MarkColor } from '@domain/reader/records';
import { useTask } from '@hooks/useAction';
import type { AnnotationEditor } from '@hooks/useAnnotationEditor';
import { usePageText } from '@hooks/usePaperFile';
import type { Leaf } from '@hooks/useReadingPlace';
import { useMembership } from '@hooks/useSession';
import type { Zoom } from './useZoom';

export type Tool = Geometry['kind'] | 'eraser';

/** The chosen tool, and what it does with touches. Points are the stage's. */
export interface Marking {
  tool: Tool | null;
  chooseTool(tool: Tool | null): void;
  color: MarkColor;
  colors: MarkColor[];
  chooseColor(color: MarkColor): void;
  /** The highlight under the finger, not saved yet. */
  draft: Annotation | null;
  tap(at: Point): void;
  drag(from: Point, to: Point): void;
  /** `to` is null when the drag was cancelled. */
  drop(from: Point, to: Point | null): void;
  draw(line: Point[]): void;
}

interface Options {
  leaf: Leaf;
  zoom: Zoom;
  /** Those on the leaf. */
  annotations: Annotation[];
  editor: AnnotationEditor;
  onOpen(annotation: Annotation): void;
  onTapBlank(): void;
}

export function useMarking({
  leaf: { version, page },
  zoom,
  annotations,
  editor,
  onOpen,
  onTapBlank,
}: Options): Marking {
  const { userId } = useMembership();
  const { run } = useTask();
  const [tool, chooseTool] = useState<Tool | null>(null);
  const [chosen, setChosen] = useState<Partial<Record<Tool, MarkColor>>>({});
  const [draft, setDraft] = useState<Annotation | null>(null);
  const eraserAt = useRef<Point | null>(null);
  const text = usePageText(version, tool === 'highlight' ? page : null);
  const kind = tool === 'eraser' ? 'ink' : (tool ?? 'note');
  const color = chosen[kind] ?? COLORS_OF[kind][0];

  const create = (
    geometry: Geometry,
    quote: string | null = null,
  ): Annotation =>
    newAnnotation(version, userId, page, geometry, { color, quote });

  function save(annotation: Annotation | null): void {
    if (annotation) void run(() => editor.save(annotation));
  }

  function highlighter(
    from: Point,
    to: Point,
  ): (words: PageText | null) => Annotation | null {
    const [start, end] = zoom.locate([from, to]).points;
    return words => {
      const highlight = highlightOfDrag(words, start, end);
      return highlight && create(highlight.geometry, highlight.quote);
    };
  }

  function erase(from: Point, to: Point): void {
    const { points, size } = zoom.locate([eraserAt.current ?? from, to]);
    eraserAt.current = to;
    for (const annotation of annotations)
      if (annotation.userId === userId && annotation.kind === 'ink')
        save(erased(annotation, points[0], points[1], size));
  }

  function drop(from: Point, to: Point | null): void {
    if (to && tool === 'eraser' && !eraserAt.current) erase(from, to);
    // A quick reader may lift their finger before the page's words have arrived.
    if (to && tool === 'highlight')
      void text.settled().then(highlighter(from, to)).then(save);
    eraserAt.current = null;
    setDraft(null);
  }

  return {
    tool,
    chooseTool,
    color,
    colors: COLORS_OF[kind],
    chooseColor(next) {
      setChosen({ ...chosen, [kind]: next });
      chooseTool(kind);
    },
    draft,
    drop,
    drag(from, to) {
      if (tool === 'eraser') erase(from, to);
      else setDraft(highlighter(from, to)(text.data ?? null));
    },
    tap(at) {
      const {
        points: [point],
        size,
      } = zoom.locate([at]);
      const picked =
        tool === 'eraser'
          ? null
          : annotationAt(marksOf(annotations), point, size);
      if (picked && (!tool || picked.kind === tool)) onOpen(picked);
      else if (!tool) onTapBlank();
      else if (tool !== 'note') drop(at, at);
      else if (isOnPage(point)) onOpen(create({ kind: 'note', ...point }));
    },
    draw(line) {
      const { points, size } = zoom.locate(line);
      const stroke = strokeOf(points, size);
      if (!stroke) return;
      const drawing = create({ kind: 'ink', strokes: [stroke] });
      save(
        (editor.lastEdited &&
          joinedDrawing(editor.lastEdited, drawing, size)) ??
          drawing,
      );
    },
  };
}
