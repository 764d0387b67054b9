import type { ComponentType } from 'react';
import type { Routes, ScreenProps } from '@typings/routes';

export type ScreenTable<Area> = {
  [Name in keyof Area & keyof Routes]?: {
    component: ComponentType<ScreenProps<Name>>;
    /** Forms rise; everything else slides sideways. */
    rises?: boolean;
    /** Also there before a board is chosen, so it may not call `useMembership`. */
    withoutBoard?: boolean;
  };
};
