import BellRing from 'lucide-react-native/icons/bell-ring';
import Gavel from 'lucide-react-native/icons/gavel';
import Hand from 'lucide-react-native/icons/hand';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Banner } from '@components/common/Banner';
import { Card } from '@components/common/Card';
import { Inline, Stack } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import {
  closeVote,
  remindVoters,
  withdrawResolution,
} from '@domain/decisions/contracts';
import type { Count, Resolution } from '@domain/decisions/records';
import { hasLostVoter, isWritten } from '@domain/decisions/voting';
import { resultText, turnoutText } from '@domain/decisions/wording';
import { useAction, useTask } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useColleagues } from '@hooks/useDirectory';
import { useReminder } from '@screens/shared/useReminder';

export type OpenVoteControlsProps = {
  resolution: Resolution;
  count: Count;
  /** How many can still vote and have not. */
  awaited: number;
};

export function OpenVoteControls({
  resolution,
  count,
  awaited,
}: OpenVoteControlsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const close = useAction(closeVote);
  const withdraw = useAction(withdrawResolution);
  const remind = useAction(remindVoters);
  const { run, busy } = useTask();
  const people = useColleagues().data;
  const target = { resolutionId: resolution.id };
  const progress = t('decisions.open.awaited', { count: awaited });
  const reminder = useReminder(
    () => remind(target),
    t('decisions.open.remindMessage'),
  );
  const lesser = { grow: true, compact: true, disabled: busy };

  const askToClose = (): Promise<boolean> =>
    run(() => close(target), {
      ask: {
        title: t('decisions.open.closeQuestion'),
        message: t('decisions.open.closeMessage', {
          progress,
          result: resultText({ result: count }),
        }),
        confirmLabel: t('decisions.open.close'),
      },
    });

  const askToWithdraw = (): Promise<boolean> =>
    run(() => withdraw(target), {
      ask: {
        title: t('decisions.open.withdrawQuestion'),
        message: t('decisions.open.withdrawMessage'),
        confirmLabel: t('decisions.open.withdraw'),
        destructive: true,
      },
    });

  return (
    <>
      {people && hasLostVoter(resolution, people) && (
        <Banner tone="gold" text={t('decisions.voterLeftNote')} />
      )}
      <Card>
        <Stack gap="none">
          <Text variant="title">{progress}</Text>
          <Text variant="detail" color="secondary">
            {turnoutText(count, resolution.quorum)}
          </Text>
        </Stack>
        <Button
          icon={Gavel}
          label={t('decisions.open.close')}
          busy={busy}
          onPress={askToClose}
        />
        <Inline wrap>
          {!isWritten(resolution) && (
            <Button
              {...lesser}
              variant="outlined"
              icon={Hand}
              label={t('decisions.hands.title')}
              onPress={() => navigation.navigate('ShowOfHands', target)}
            />
          )}
          {isWritten(resolution) && awaited > 0 && (
            <Button
              {...lesser}
              variant="outlined"
              icon={BellRing}
              label={t('decisions.open.remind')}
              {...reminder}
            />
          )}
          <Button
            {...lesser}
            variant="redOutlined"
            icon={Undo2}
            label={t('decisions.open.withdraw')}
            onPress={askToWithdraw}
          />
        </Inline>
      </Card>
    </>
  );
}
