import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Band } from '@components/common/Band';
import { Inline, Stack } from '@components/common/Layout';
import { SearchBox } from '@components/inputs/SearchBox';
import type { Box } from '@domain/documents/pageText';
import type { Version } from '@domain/documents/records';
import { useFind } from '@hooks/useFind';
import { Stepper } from './Stepper';

export type FindBarProps = {
  version: Version;
  initialQuery?: string;
  page: number;
  onGoToPage(page: number): void;
  onMarks(marks: { page: number; boxes: Box[]; current: boolean }[]): void;
  onClose(): void;
};

export function FindBar({
  version,
  initialQuery = '',
  page,
  onGoToPage,
  onMarks,
  onClose,
}: FindBarProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState<{
    typed: string;
    fromPage: number;
    stepped?: number;
  }>({ typed: initialQuery, fromPage: page });
  const { data: found, status, retry } = useFind(version, search.typed);
  const hits = found?.hits ?? [];
  const nearest = hits.findIndex(hit => hit.page >= search.fromPage);
  const index = search.stepped ?? Math.max(0, nearest);
  const current = hits.at(index);
  const stepTo = (stepped: number): void => setSearch({ ...search, stepped });

  const goToPage = useEffectEvent(onGoToPage);
  useEffect(() => {
    if (current) goToPage(current.page);
  }, [current, search]);

  const mark = useEffectEvent(onMarks);
  useEffect(() => {
    mark(
      found?.hits
        ?.filter(hit => Math.abs(hit.page - page) <= 1)
        .map(hit => ({
          page: hit.page,
          boxes: found.boxesOf(hit),
          current: hit === current,
        })) ?? [],
    );
    return () => mark([]);
  }, [found, current, page]);

  function statusText(): string {
    if (!version.hasText) return t('compare.find.noText');
    if (status !== 'ready') return t(`compare.find.${status}`);
    if (!found.hits) return t('compare.find.hint');
    return current
      ? t('compare.find.position', { number: index + 1, total: hits.length })
      : t('compare.find.none');
  }

  const skipped = found?.hits ? found.pagesWithoutText : 0;
  return (
    <Band>
      <Inline gap="xs">
        <Stack grow>
          <SearchBox
            label={t('compare.find.label')}
            value={search.typed}
            autoFocus={!initialQuery}
            onChange={typed => setSearch({ typed, fromPage: page })}
            onSubmit={() => current && stepTo(index)}
          />
        </Stack>
        <Button
          compact
          variant="bare"
          label={t('common.done')}
          onPress={onClose}
        />
      </Inline>
      <Stepper
        status={statusText()}
        detail={skipped > 0 && t('compare.find.skipped', { count: skipped })}
        current={index}
        count={hits.length}
        labels={{
          previous: t('compare.find.previous'),
          next: t('compare.find.next'),
        }}
        onStep={stepTo}
      />
      {status === 'error' && (
        <Button
          compact
          variant="outlined"
          label={t('common.retry')}
          onPress={retry}
        />
      )}
    </Band>
  );
}
