import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Vote from 'lucide-react-native/icons/vote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Card } from '@components/common/Card';
import { Inline } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { deleteResolution, openVote } from '@domain/decisions/contracts';
import type { Resolution } from '@domain/decisions/records';
import { useAction, useTask } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { DraftWarnings } from './DraftWarnings';

export type DraftControlsProps = { draft: Resolution };

export function DraftControls({ draft }: DraftControlsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const open = useAction(openVote);
  const remove = useAction(deleteResolution);
  const { run, busy } = useTask();
  const target = { resolutionId: draft.id };

  const askToOpen = (): Promise<boolean> =>
    run(() => open(target), {
      ask: {
        title: t('decisions.draft.openQuestion'),
        message: t('decisions.draft.openMessage'),
        confirmLabel: t('decisions.draft.open'),
      },
    });

  const askToDelete = (): Promise<boolean> =>
    run(() => remove(target).then(navigation.goBack), {
      ask: {
        title: t('decisions.draft.deleteQuestion'),
        message: t('decisions.draft.deleteMessage'),
        confirmLabel: t('common.delete'),
        destructive: true,
      },
    });

  return (
    <>
      <DraftWarnings draft={draft} />
      <Card>
        <Text variant="detail" color="secondary">
          {t('decisions.draft.note')}
        </Text>
        <Button
          icon={Vote}
          label={t('decisions.draft.open')}
          busy={busy}
          onPress={askToOpen}
        />
        <Inline wrap>
          <Button
            grow
            compact
            variant="outlined"
            icon={Pencil}
            label={t('common.edit')}
            onPress={() => navigation.navigate('ResolutionEditor', target)}
          />
          <Button
            grow
            compact
            variant="redOutlined"
            icon={Trash}
            label={t('common.delete')}
            disabled={busy}
            onPress={askToDelete}
          />
        </Inline>
      </Card>
    </>
  );
}
