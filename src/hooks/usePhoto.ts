import { skipToken, useQuery } from '@tanstack/react-query';
import type { DirectoryCard } from '@domain/people/records';
import { choosePhoto, photoUriOf } from '@services/photo.service';
import { scopeOf } from '@services/scope';
import { useServices } from './useServices';
import { useUserId } from './useSession';

/** Null while there is none to show, so that initials stand in. */
export function usePhotoUri(card: DirectoryCard | null): string | null {
  const services = useServices();
  const scope = scopeOf(useUserId(), card?.boardId ?? null);
  const { data } = useQuery({
    queryKey: [`${scope}/photos/${card?.id}/${card?.photoKey}`],
    queryFn: card ? () => photoUriOf(services, scope, card) : skipToken,
    networkMode: 'offlineFirst',
  });
  return data ?? null;
}

export function useChoosePhoto(): () => Promise<boolean> {
  const services = useServices();
  return () => choosePhoto(services);
}
