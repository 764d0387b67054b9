import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Loaded } from '@components/common/Loaded';
import { Scroller } from '@components/common/Scroller';
import { deleteCommittee } from '@domain/people/contracts';
import { useAction, useTask } from '@hooks/useAction';
import { useBoard, useCommittee } from '@hooks/useBoard';
import { useColleaguesAmong } from '@hooks/useDirectory';
import { useIsAdmin } from '@hooks/useSession';
import { Page } from '@screens/shared/Page';
import type { ScreenProps } from '@typings/routes';
import { allLive, mapLive } from '@utils/live';
import { CommitteeDetails } from './CommitteeDetails';

export function CommitteeScreen({
  navigation,
  route,
}: ScreenProps<'Committee'>): ReactElement {
  const { t } = useTranslation();
  const { committeeId } = route.params;
  const isAdmin = useIsAdmin();
  const liveCommittee = useCommittee(committeeId);
  const details = mapLive(
    allLive({
      board: useBoard(),
      committee: liveCommittee,
      colleagues: useColleaguesAmong(
        liveCommittee.data?.seats.map(({ userId }) => userId) ?? [],
      ),
    }),
    ({ board, committee, colleagues }) =>
      board && committee && { board, committee, colleagues },
  );
  const remove = useAction(deleteCommittee);
  const { busy, run } = useTask();

  async function askToDelete(name: string): Promise<void> {
    const deleted = await run(() => remove({ committeeId }), {
      ask: {
        title: t('people.committees.deleteQuestion', { name }),
        message: t('people.committees.deleteMessage'),
        confirmLabel: t('common.delete'),
        destructive: true,
      },
      done: t('people.committees.deleted'),
    });
    if (deleted && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Page
      title={t('people.committees.one')}
      actions={[
        isAdmin &&
          details.data && {
            icon: Pencil,
            label: t('people.committees.edit'),
            onPress: () =>
              navigation.navigate('CommitteeEditor', { committeeId }),
          },
      ]}
    >
      <Scroller>
        <Loaded live={details}>
          {loaded => (
            <>
              <CommitteeDetails {...loaded} />
              {isAdmin && (
                <Button
                  variant="redOutlined"
                  icon={Trash}
                  label={t('people.committees.delete')}
                  busy={busy}
                  onPress={() => askToDelete(loaded.committee.name)}
                />
              )}
            </>
          )}
        </Loaded>
      </Scroller>
    </Page>
  );
}
