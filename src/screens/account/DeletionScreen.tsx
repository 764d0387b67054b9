import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Banner } from '@components/common/Banner';
import { Card } from '@components/common/Card';
import { Icon, type IconProps } from '@components/common/Icon';
import { Inline } from '@components/common/Layout';
import { Loaded } from '@components/common/Loaded';
import { Scroller } from '@components/common/Scroller';
import { Section } from '@components/common/Section';
import { Text } from '@components/common/Text';
import { DELETION_DAYS } from '@domain/account/deletion';
import { useTask } from '@hooks/useAction';
import { useDeletionState, useRequestDeletion } from '@hooks/useDeletion';
import { Page } from '@screens/shared/Page';
import { HandoverCard } from './HandoverCard';

function Consequences({
  kind,
  ...icon
}: { kind: 'erased' | 'kept' } & IconProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t(`account.deletion.${kind}Title`)}>
      <Card>
        {Object.values(
          t(`account.deletion.${kind}`, { returnObjects: true }),
        ).map(line => (
          <Inline key={line} gap="md">
            <Icon size={18} {...icon} />
            <Text>{line}</Text>
          </Inline>
        ))}
      </Card>
    </Section>
  );
}

export function DeletionScreen(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.deletion' });
  const state = useDeletionState();
  const requestDeletion = useRequestDeletion();
  const { busy, run } = useTask();
  const ask = {
    title: t('question'),
    message: t('message'),
    confirmLabel: t('confirm'),
    destructive: true,
  };

  return (
    <Page title={t('title')}>
      <Scroller>
        <Banner
          tone="gold"
          title={t('final')}
          text={t('summary', { days: DELETION_DAYS })}
        />
        <Consequences kind="erased" glyph={X} color="redText" />
        <Consequences kind="kept" glyph={Archive} color="secondary" />
        <Loaded live={state} compact>
          {({ requested, handovers }) => (
            <>
              {handovers.length > 0 && (
                <Section title={t('successorTitle')}>
                  {handovers.map(handover => (
                    <HandoverCard key={handover.board.id} {...handover} />
                  ))}
                </Section>
              )}
              {requested ? (
                <Banner title={t('requested')} text={t('waiting')} />
              ) : (
                <Button
                  variant="red"
                  icon={Trash}
                  label={t('confirm')}
                  busy={busy}
                  disabled={handovers.length > 0}
                  onPress={() =>
                    run(requestDeletion, { ask, done: t('requested') })
                  }
                />
              )}
            </>
          )}
        </Loaded>
      </Scroller>
    </Page>
  );
}
