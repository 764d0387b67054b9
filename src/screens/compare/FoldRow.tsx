import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tappable } from '@components/buttons/Tappable';
import { Icon } from '@components/common/Icon';
import { Inline } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import type { CompareRow } from '@domain/compare/rows';

export type FoldRowProps = {
  row: Extract<CompareRow, { kind: 'fold' }>;
  onPress(): void;
};

/** Stands for an unchanged stretch, and unfolds it. */
export function FoldRow({ row, onPress }: FoldRowProps): ReactElement {
  const { t } = useTranslation();
  const [first, last] = row.pages;
  return (
    <Tappable aria-expanded={row.isOpen} onPress={onPress}>
      <Inline justify="center">
        <Icon
          glyph={row.isOpen ? ChevronsDownUp : ChevronsUpDown}
          size={15}
          color="secondary"
        />
        <Text variant="detail" color="secondary">
          {t(row.isMoved ? 'compare.movedText' : 'compare.unchanged', {
            count: last - first + 1,
            first,
            last,
          })}
        </Text>
      </Inline>
    </Tappable>
  );
}

export type MovedAwayRowProps = { toPage: number };

/** Stands where a moved passage used to be. */
export function MovedAwayRow({ toPage }: MovedAwayRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Inline justify="center" padding="sm">
      <Icon glyph={ArrowDownUp} size={15} color="goldText" />
      <Text variant="detail" color="goldText">
        {t('compare.left', { page: toPage })}
      </Text>
    </Inline>
  );
}
