import { z } from 'zod';
import type { Version } from '../documents/records';
import { optionalText, TEXT_LIMITS } from '../fields';
import { newId } from '../ids';
import { t } from '../text';
import type { Annotation, Geometry, MarkColor } from './records';

/** In characters. The rules hold the same figures. */
export const ANNOTATION_LIMITS = {
  text: TEXT_LIMITS.paragraph,
  quote: 2000,
  geometry: 100_000,
} as const;

/** The first of each is its default. */
export const COLORS_OF: Record<Geometry['kind'], MarkColor[]> = {
  highlight: ['yellow', 'green', 'blue', 'red'],
  note: ['yellow', 'green', 'blue', 'red'],
  ink: ['blue', 'red', 'black'],
};

/** Not for a deleted annotation, which has none. */
export const geometryOf = ({
  geometry,
}: Pick<Annotation, 'geometry'>): Geometry => JSON.parse(geometry);

const rounded = (_key: string, value: unknown): unknown =>
  typeof value === 'number' ? Math.round(value * 10_000) / 10_000 : value;

/** The two fields of an annotation that store a geometry. */
export const storedGeometry = (
  geometry: Geometry,
): Pick<Annotation, 'kind' | 'geometry'> => ({
  kind: geometry.kind,
  geometry: JSON.stringify(geometry, rounded),
});

export function newAnnotation(
  version: Pick<Version, 'id' | 'boardId' | 'documentId'>,
  userId: string,
  page: number,
  geometry: Geometry,
  details: Partial<Annotation> = {},
): Annotation {
  return {
    id: newId(),
    boardId: version.boardId,
    documentId: version.documentId,
    versionId: version.id,
    userId,
    page,
    ...storedGeometry(geometry),
    color: COLORS_OF[geometry.kind][0],
    text: null,
    quote: null,
    shared: false,
    deleted: false,
    originId: null,
    updatedAt: 0,
    ...details,
  };
}

/** The marker that deleting leaves, which keeps nothing that was written or drawn. */
export const asDeleted = (annotation: Annotation): Annotation => ({
  ...annotation,
  geometry: '',
  text: null,
  quote: null,
  shared: false,
  deleted: true,
});

export const annotationForm = z
  .object({
    kind: z.custom<Geometry['kind']>(),
    text: optionalText(ANNOTATION_LIMITS.text),
    color: z.custom<MarkColor>(),
    shared: z.boolean(),
  })
  .refine(({ kind, text }) => kind !== 'note' || text !== null, {
    path: ['text'],
    error: t('validation.required'),
  });
