import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@components/common/Tag';

export type UnsentTagProps = { refused: boolean };

export function UnsentTag({ refused }: UnsentTagProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Tag
      tone={refused ? 'red' : 'gold'}
      label={t(refused ? 'reader.unsent.refused' : 'reader.unsent.waiting')}
    />
  );
}
