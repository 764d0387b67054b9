import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Inline } from '@components/common/Layout';
import { isOutstanding } from '@domain/actionItems/due';
import type { ActionItem } from '@domain/actionItems/records';
import { useMoveActionItem } from '@hooks/useActionItems';

export type ActionItemMovesProps = { item: ActionItem };

export function ActionItemMoves({ item }: ActionItemMovesProps): ReactElement {
  const { t } = useTranslation();
  const { busy, moveTo } = useMoveActionItem(item);
  if (!isOutstanding(item))
    return (
      <Button
        variant="outlined"
        icon={RotateCcw}
        label={t('actionItems.moves.reopen')}
        disabled={busy}
        onPress={() => moveTo('open')}
      />
    );
  return (
    <Inline wrap>
      {item.status === 'open' && (
        <Button
          grow
          variant="outlined"
          icon={Play}
          label={t('actionItems.moves.start')}
          disabled={busy}
          onPress={() => moveTo('in_progress')}
        />
      )}
      <Button
        grow
        icon={Check}
        label={t('actionItems.moves.finish')}
        disabled={busy}
        onPress={() => moveTo('done')}
      />
    </Inline>
  );
}
