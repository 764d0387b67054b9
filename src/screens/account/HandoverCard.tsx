import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@components/common/RowCard';
import { OptionSheet } from '@components/modals/OptionSheet';
import { updateMember } from '@domain/people/contracts';
import type { DirectoryCard } from '@domain/people/records';
import { useAction, useTask } from '@hooks/useAction';
import type { Handover } from '@hooks/useDeletion';
import { personOption } from '@screens/shared/options';

export type HandoverCardProps = Handover;

export function HandoverCard({
  board,
  successors,
}: HandoverCardProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.deletion' });
  const [choosing, setChoosing] = useState(false);
  const edit = useAction(updateMember);
  const { run } = useTask();

  function appoint(chosenId: string): void {
    const { boardId, userId, title, votes, fullName } = successors.find(
      card => card.userId === chosenId,
    ) as DirectoryCard;
    void run(() => edit({ boardId, userId, title, votes, role: 'admin' }), {
      ask: {
        title: t('appointQuestion', { name: fullName }),
        message: t('appointMessage', { board: board.name }),
        confirmLabel: t('appoint'),
      },
    });
  }

  return (
    <>
      <RowCard
        stripe="gold"
        tone="gold"
        icon={Landmark}
        title={board.name}
        detail={t('successorHint')}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <OptionSheet
          title={t('successorOf', { board: board.name })}
          options={successors
            .map(personOption)
            .sort((a, b) => a.label.localeCompare(b.label))}
          chosen={[]}
          onPress={appoint}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
