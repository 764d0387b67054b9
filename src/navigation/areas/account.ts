import type { AccountRoutes } from '@typings/routes/account';
import type { ScreenTable } from '../screenTable';

export const accountScreens: ScreenTable<AccountRoutes> = {};
