import HardDrive from 'lucide-react-native/icons/hard-drive';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { IconButton } from '@components/buttons/IconButton';
import { Loaded } from '@components/common/Loaded';
import { Row } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import { Section } from '@components/common/Section';
import { useTask } from '@hooks/useAction';
import { useMyBoards } from '@hooks/useBoard';
import { useSavedPapers, type SavedPapers } from '@hooks/useSavedCopies';
import { bytesOf } from '@utils/bytesOf';
import { dotted } from '@utils/dotted';
import { formatFileSize } from '@utils/fileSize';

export function SavedPapersSection(): ReactElement {
  const { t } = useTranslation();
  const { run, busy } = useTask();
  const boards = useMyBoards().data;

  const remove = (chosen: SavedPapers[]): Promise<boolean> =>
    run(
      async () => {
        for (const papers of chosen) await papers.remove();
      },
      {
        ask: {
          title: t('reader.storage.clearQuestion'),
          message: t('reader.storage.clearMessage'),
          confirmLabel: t('reader.storage.clearConfirm'),
        },
        done: t('reader.storage.cleared'),
      },
    );

  return (
    <Section title={t('reader.storage.saved')}>
      <Loaded
        compact
        live={useSavedPapers()}
        empty={{
          icon: HardDrive,
          title: t('reader.storage.none'),
          hint: t('reader.storage.noneHint'),
        }}
      >
        {saved => (
          <>
            <RowGroup>
              <Row
                icon={HardDrive}
                tone="gold"
                title={t('reader.storage.used', {
                  size: formatFileSize(bytesOf(saved)),
                })}
                detail={t('reader.storage.noneHint')}
              />
              {saved.map(papers => {
                const name =
                  boards?.find(({ board }) => board.id === papers.boardId)
                    ?.board.name ?? '…';
                return (
                  <Row
                    key={papers.boardId}
                    compact
                    title={name}
                    detail={dotted(
                      t('common.papers', { count: papers.count }),
                      formatFileSize(papers.sizeBytes),
                    )}
                    control={
                      saved.length > 1 && (
                        <IconButton
                          icon={Trash}
                          label={t('reader.storage.clearBoard', { name })}
                          onPress={() => remove([papers])}
                        />
                      )
                    }
                  />
                );
              })}
            </RowGroup>
            <Button
              variant="outlined"
              icon={Trash}
              label={t('reader.storage.clear')}
              busy={busy}
              onPress={() => remove(saved)}
            />
          </>
        )}
      </Loaded>
    </Section>
  );
}
