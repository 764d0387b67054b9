import type { ReactElement } from 'react';
import { Avatar } from '@components/common/Avatar';
import type { DirectoryCard } from '@domain/people/records';
import { useCard } from '@hooks/useCard';
import { usePhotoUri } from '@hooks/usePhoto';

export type PersonAvatarProps = {
  userId: string;
  /** A list that already holds the card passes it, so that no row opens a listener. */
  card?: DirectoryCard;
  size?: number;
  ringed?: boolean;
};

export function PersonAvatar({
  userId,
  card: given,
  ...look
}: PersonAvatarProps): ReactElement {
  const loaded = useCard(given ? null : userId);
  const card = given ?? loaded.data ?? null;
  const photoUri = usePhotoUri(card);
  return <Avatar name={card?.fullName ?? ''} photoUri={photoUri} {...look} />;
}
