import type { ReaderRoutes } from '@typings/routes/reader';
import type { ScreenTable } from '../screenTable';

export const readerScreens: ScreenTable<ReaderRoutes> = {};
