import type { ReactNode } from 'react';

export type PersonAvatarProps = {
  userId: string;
  size?: number;
  ringed?: boolean;
};

// SEAM
export function PersonAvatar(_props: PersonAvatarProps): ReactNode {
  return null;
}
