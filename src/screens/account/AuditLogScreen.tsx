import ListFilter from 'lucide-react-native/icons/list-filter';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { IconButton } from '@components/buttons/IconButton';
import { Band } from '@components/common/Band';
import { Inline, Stack } from '@components/common/Layout';
import { RowCard } from '@components/common/RowCard';
import { Text } from '@components/common/Text';
import { auditLabel, WHOLE_LOG, type AuditFilter } from '@domain/account/audit';
import type { AuditEntry } from '@domain/serverRecords';
import { formatDay, formatInstant } from '@domain/time';
import { useAuditLog } from '@hooks/useAuditLog';
import { useNamesOf } from '@hooks/useCard';
import { BoardPage } from '@screens/shared/BoardPage';
import { dotted } from '@utils/dotted';
import { AuditFilterSheet } from './AuditFilterSheet';
import { DayList } from './DayList';
import { PersonAvatar } from './PersonAvatar';

function AuditRow({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation();
  const { actorId, aboutUserId, action, title, at } = entry;
  const nameOf = useNamesOf([actorId, aboutUserId ?? actorId]);
  return (
    <RowCard
      leading={<PersonAvatar userId={actorId} size={38} />}
      title={auditLabel(action)}
      detail={[
        dotted(aboutUserId && nameOf(aboutUserId), title),
        t('account.auditLog.byline', {
          name: nameOf(actorId),
          time: formatInstant(at, 'time'),
        }),
      ]}
    />
  );
}

/** Empty while the whole log is shown. */
function useFilterSummary({ subject, actorId, until }: AuditFilter): string {
  const { t } = useTranslation();
  const nameOf = useNamesOf(actorId ? [actorId] : []);
  return dotted(
    subject && t(`account.auditLog.areas.${subject}`),
    actorId && nameOf(actorId),
    until && t('account.auditLog.untilDay', { day: formatDay(until) }),
  );
}

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.auditLog' });
  const [filter, setFilter] = useState(WHOLE_LOG);
  const [choosing, setChoosing] = useState(false);
  const log = useAuditLog(filter);
  const summary = useFilterSummary(filter);

  return (
    <BoardPage title={t('title')}>
      <Band>
        <Inline>
          <Stack grow>
            <Text variant="detailStrong" color="secondary">
              {summary || t('everything')}
            </Text>
          </Stack>
          {summary !== '' && (
            <IconButton
              icon={X}
              label={t('clearFilter')}
              onPress={() => setFilter(WHOLE_LOG)}
            />
          )}
          <Button
            compact
            variant="outlined"
            icon={ListFilter}
            label={t('filter')}
            onPress={() => setChoosing(true)}
          />
        </Inline>
      </Band>
      <DayList
        key={summary}
        paged={log}
        empty={
          summary
            ? { icon: ListFilter, title: t('noMatches') }
            : { icon: ScrollText, title: t('empty'), hint: t('emptyHint') }
        }
        timeOf={entry => entry.at}
        renderItem={entry => <AuditRow entry={entry} />}
      />
      {choosing && (
        <AuditFilterSheet
          filter={filter}
          onApply={setFilter}
          onClose={() => setChoosing(false)}
        />
      )}
    </BoardPage>
  );
}
