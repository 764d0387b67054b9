import { useDispatch } from 'react-redux';
import {
  choicesOf,
  settingsOf,
  type NotificationChoices,
} from '@domain/account/choices';
import { appearanceChosen } from '@store/slices/device.slice';
import type { Appearance } from '@theme/ThemeProvider';
import type { Live } from '@typings/live';
import { mapLive } from '@utils/live';
import { useRecord } from './useLive';
import { useServices } from './useServices';
import { useUserId } from './useSession';

export function useNotificationChoices(): Live<NotificationChoices> {
  return mapLive(
    useRecord({ boardId: null, collection: 'settings', id: useUserId() }),
    choicesOf,
  );
}

export function useSaveNotificationChoices(): (
  choices: NotificationChoices,
) => Promise<void> {
  const { records } = useServices();
  const userId = useUserId();
  return choices => records.set('settings', settingsOf(userId, choices));
}

export function useChooseAppearance(): (appearance: Appearance) => void {
  const dispatch = useDispatch();
  return appearance => dispatch(appearanceChosen(appearance));
}
