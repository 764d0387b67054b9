import type { DocumentsRoutes } from '@typings/routes/documents';
import type { ScreenTable } from '../screenTable';

export const documentsScreens: ScreenTable<DocumentsRoutes> = {};
