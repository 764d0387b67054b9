import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@components/common/Tag';
import type { Role } from '@domain/people/records';
import type { Tone } from '@theme/colors';

const TONES: Record<Role, Tone> = {
  admin: 'gold',
  member: 'navy',
  leader: 'grey',
};

export type RoleTagProps = { role: Role };

export function RoleTag({ role }: RoleTagProps): ReactElement {
  const { t } = useTranslation();
  return <Tag tone={TONES[role]} label={t(`common.roles.${role}`)} />;
}
