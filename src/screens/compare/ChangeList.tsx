import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Band } from '@components/common/Band';
import { Column } from '@components/common/Layout';
import { toggled } from '@components/inputs/Chips';
import { rowsOf, type CompareRow } from '@domain/compare/rows';
import type { Both } from '@domain/compare/spans';
import type { Version } from '@domain/documents/records';
import type { OutlinedComparison } from '@hooks/useComparison';
import { space } from '@theme/spacing';
import { ChangeHeading } from './ChangeHeading';
import { FoldRow, MovedAwayRow } from './FoldRow';
import { Stepper } from './Stepper';
import { TextRow } from './TextRow';

export type ChangeListProps = Pick<OutlinedComparison, 'flows' | 'outline'> & {
  pair: Both<Version>;
  oneColumn: boolean;
  header: ReactNode;
};

export function ChangeList({
  flows,
  outline,
  pair,
  oneColumn,
  header,
}: ChangeListProps): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<CompareRow>>(null);
  const [openFolds, setOpenFolds] = useState<string[]>([]);
  const [current, setCurrent] = useState<number | null>(null);
  const rows = useMemo(
    () => rowsOf(flows, outline, { oneColumn, openFolds }),
    [flows, outline, oneColumn, openFolds],
  );
  const headings = useMemo(
    () => rows.flatMap((row, index) => (row.kind === 'heading' ? index : [])),
    [rows],
  );

  function goTo(number: number): void {
    setCurrent(number);
    void list.current?.scrollToIndex({ index: headings[number] });
  }

  const keepPlace = useEffectEvent(() => current !== null && goTo(current));
  useEffect(() => {
    keepPlace();
  }, [oneColumn]);

  /** After scrolling by hand, "next" goes on from the change in view. */
  function followScroll(): void {
    const top = list.current?.getFirstVisibleIndex() ?? 0;
    const number = headings.findIndex(index => index >= top);
    setCurrent(number < 0 ? headings.length - 1 : number);
  }

  function renderRow(row: CompareRow): ReactElement {
    switch (row.kind) {
      case 'heading':
        return (
          <ChangeHeading
            change={row.change}
            flows={flows}
            pair={pair}
            isCurrent={row.number === current}
          />
        );
      case 'text':
        return (
          <TextRow
            row={row}
            flows={flows}
            oneColumn={oneColumn}
            isCurrent={current !== null && row.number === current}
          />
        );
      case 'fold':
        return (
          <FoldRow
            row={row}
            onPress={() => setOpenFolds(toggled(openFolds, row.id))}
          />
        );
      case 'left':
        return <MovedAwayRow toPage={row.toPage} />;
    }
  }

  const total = headings.length;
  return (
    <>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={row => row.id}
        getItemType={row => row.kind}
        renderItem={({ item }) => (
          <Column style={styles.row}>{renderRow(item)}</Column>
        )}
        ListHeaderComponent={
          header ? <Column style={styles.header}>{header}</Column> : null
        }
        onScrollEndDrag={followScroll}
        onMomentumScrollEnd={followScroll}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      <Band>
        <Stepper
          status={
            current === null
              ? t('compare.count', { count: total })
              : t('compare.position', { number: current + 1, total })
          }
          current={current}
          count={total}
          labels={{ previous: t('compare.previous'), next: t('compare.next') }}
          onStep={goTo}
        />
      </Band>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.sm, paddingBottom: space.page },
  header: { paddingVertical: space.sm },
  row: { paddingVertical: 0 },
});
