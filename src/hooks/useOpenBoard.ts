import { CommonActions } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { boardChosen } from '@store/slices/session.slice';
import type { Destination } from '@typings/routes';
import { useAppNavigation } from './useAppNavigation';
import { useSession } from './useSession';

/** Makes a board the active one, and opens its Home or one of its screens. */
export function useOpenBoard(): (
  boardId: string,
  destination?: Destination,
) => void {
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const { activeBoardId } = useSession();
  return (boardId, destination) => {
    if (boardId !== activeBoardId)
      dispatch(boardChosen({ boardId, destination }));
    else if (destination)
      navigation.dispatch(
        CommonActions.navigate(destination.name, destination.params),
      );
    else navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  };
}
