import BookOpenText from 'lucide-react-native/icons/book-open-text';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Banner } from '@components/common/Banner';
import { Inline } from '@components/common/Layout';
import { RowCard } from '@components/common/RowCard';
import { Section } from '@components/common/Section';
import { StateMessage } from '@components/common/StateMessage';
import { Text } from '@components/common/Text';
import { useShowMore } from '@components/common/useShowMore';
import type { Annotation } from '@domain/reader/records';
import { formatInstant } from '@domain/time';
import { useTask } from '@hooks/useAction';
import { useDamagedCount, useUnsent } from '@hooks/useOutbox';
import { useServices } from '@hooks/useServices';
import type { OutboxEntry } from '@typings/outbox';
import { KIND_ICONS, titleOf } from '../notes/labels';
import { UnsentTag } from '../notes/UnsentTag';

function UnsentCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useServices();
  const { run } = useTask();
  const note =
    entry.collection === 'annotations' ? (entry.record as Annotation) : null;
  const discard = (): Promise<boolean> =>
    run(() => outbox.discard(entry), {
      ask: {
        title: t('reader.unsent.discardQuestion'),
        message: t('reader.unsent.discardMessage'),
        confirmLabel: t('reader.unsent.discard'),
        destructive: true,
      },
    });
  return (
    <RowCard
      compact
      icon={note ? KIND_ICONS[note.kind] : CalendarCheck}
      title={note ? titleOf(note) : t('reader.unsent.rsvp')}
      detail={[
        note?.deleted && t('reader.unsent.deletion'),
        formatInstant(entry.editedAt + entry.offsetAtEdit, 'dateTime'),
      ]}
      tag={<UnsentTag refused={entry.refused} />}
      stripe={entry.refused ? 'red' : undefined}
    >
      {note?.text ? <Text selectable>{note.text}</Text> : null}
      {entry.refused && (
        <>
          <Text variant="detail" color="redText">
            {t('reader.unsent.refusedHint')}
          </Text>
          <Inline wrap>
            <Button
              compact
              variant="outlined"
              label={t('common.retry')}
              onPress={() => run(() => outbox.retry(entry))}
            />
            <Button
              compact
              variant="redOutlined"
              label={t('reader.unsent.discard')}
              onPress={discard}
            />
          </Inline>
        </>
      )}
    </RowCard>
  );
}

export function UnsentSection(): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useServices();
  const { run } = useTask();
  const entries = useUnsent();
  const damaged = useDamagedCount();
  const edits = entries
    .filter(
      ({ collection }) =>
        collection === 'annotations' || collection === 'attendance',
    )
    .sort(
      (a, b) =>
        Number(b.refused) - Number(a.refused) || b.editedAt - a.editedAt,
    );
  const [shown, showMore] = useShowMore(edits);

  return (
    <Section title={t('reader.unsent.title')}>
      {damaged > 0 && (
        <Banner
          tone="red"
          text={t('reader.unsent.damaged', { count: damaged })}
        >
          <Button
            compact
            variant="outlined"
            label={t('reader.unsent.dismiss')}
            onPress={() => run(outbox.discardDamaged)}
          />
        </Banner>
      )}
      {shown.map(entry => (
        <UnsentCard
          key={`${entry.parentId}/${entry.record.id}`}
          entry={entry}
        />
      ))}
      {showMore}
      {entries.length > edits.length && (
        <RowCard
          compact
          icon={BookOpenText}
          title={t('reader.unsent.reading')}
          tag={<UnsentTag refused={false} />}
        />
      )}
      {entries.length === 0 && (
        <StateMessage
          compact
          icon={CloudCheck}
          tone="green"
          title={t('reader.unsent.none')}
          hint={t('reader.unsent.noneHint')}
        />
      )}
    </Section>
  );
}
