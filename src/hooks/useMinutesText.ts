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

/** What was typed on this device and has not reached the server. */
export function useUnsavedTexts(meetingId: string): [UnsavedText[], (texts: UnsavedText[]) => boolean] {
  const [texts, setTexts] = useDeviceValue<UnsavedText[]>(`minutes/${meetingId}`);
  return [texts ?? [], setTexts];
}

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

export function useMinutesText(place: TextPlace, saved: SavedText): MinutesText {
  const { meetingId, partKey: key } = place;
  const send = useAction(saveMinutesText);
  const [unsavedTexts, keep] = useUnsavedTexts(meetingId);
  // The device's copy answers a moment late, which would make the caret jump.
  const [edit, setEdit] = useState<TextEdit | null>(unsavedTexts.find(({ partKey }) => partKey === key) ?? null);
  const [kept, setKept] = useState(true);

  function change(next: TextEdit | null): void {
    const others = unsavedTexts.filter(({ partKey }) => partKey !== key);
    setEdit(next);
    setKept(keep(next ? [...others, { ...place, ...next }] : others));
  }

  return {
    text: edit?.text ?? saved.text,
    unsaved: edit !== null,
    kept,
    overtaken: edit !== null && isOvertaken(edit, saved),
    type: text => change(text === saved.text ? null : { text, baseRevision: edit?.baseRevision ?? saved.revision }),
    settle: text => change({ text, baseRevision: saved.revision }),
    discard: () => change(null),
    async save() {
      if (edit) await send({ meetingId, key, text: edit.text, baseRevision: edit.baseRevision });
      change(null);
    },
  };
}
