import { useState } from 'react';
import { saveMinutesText } from '@domain/minutes/contracts';
import { isOvertaken, type TextEdit } from '@domain/minutes/edits';
import type { MinutesPart } from '@domain/minutes/records';
import type { MinutesRoutes } from '@typings/routes/minutes';
import { useAction } from './useAction';
import { useDeviceValue } from './useDeviceValue';

type TextPlace = MinutesRoutes['MinutesText'];
export type UnsavedText = TextPlace & TextEdit;
export type SavedText = Pick<MinutesPart, 'text' | 'revision' | 'savedBy'>;

const keptAs = (meetingId: string): string => `minutes/${meetingId}`;

/** What was typed on this device and has not reached the server. */
export const useUnsavedTexts = (meetingId: string): UnsavedText[] =>
  useDeviceValue<UnsavedText[]>(keptAs(meetingId))[0] ?? [];

export interface MinutesText {
  text: string;
  unsaved: boolean;
  /** False when the device is too full to keep what was typed. */
  kept: boolean;
  /** Someone else has saved since the writer began. */
  overtaken: boolean;
  type(text: string): void;
  /** Carries on with this text, having seen the other person's. */
  settle(text: string): void;
  discard(): void;
  save(): Promise<void>;
}

export function useMinutesText(
  place: TextPlace,
  saved: SavedText,
): MinutesText {
  const { meetingId, partKey: key } = place;
  const send = useAction(saveMinutesText);
  const [unsavedTexts, keep] = useDeviceValue<UnsavedText[]>(keptAs(meetingId));
  // The device's copy answers a moment late, which would make the caret jump.
  const [edit, setEdit] = useState<TextEdit | null>(
    unsavedTexts?.find(({ partKey }) => partKey === key) ?? null,
  );
  const [kept, setKept] = useState(true);

  function change(next: TextEdit | null): void {
    setEdit(next);
    setKept(
      keep(before => [
        ...(before ?? []).filter(({ partKey }) => partKey !== key),
        ...(next ? [{ ...place, ...next }] : []),
      ]),
    );
  }

  return {
    text: edit?.text ?? saved.text,
    unsaved: edit !== null,
    kept,
    overtaken: edit !== null && isOvertaken(edit, saved),
    type: text =>
      change(
        text === saved.text
          ? null
          : { text, baseRevision: edit?.baseRevision ?? saved.revision },
      ),
    settle: text => change({ text, baseRevision: saved.revision }),
    discard: () => change(null),
    async save() {
      if (edit)
        await send({
          meetingId,
          key,
          text: edit.text,
          baseRevision: edit.baseRevision,
        });
      change(null);
    },
  };
}
