import type { ReactElement } from 'react';
import { Inline, Stack } from '@components/common/Layout';
import { fragmentsOf } from '@domain/compare/excerpts';
import type { CompareRow } from '@domain/compare/rows';
import { SIDES, type Both } from '@domain/compare/spans';
import type { Flow } from '@domain/compare/text/Flow';
import { themedStyles } from '@theme/ThemeProvider';
import { CardSlice } from './CardSlice';
import { MarkedText } from './MarkedText';

export type TextRowProps = {
  row: Extract<CompareRow, { kind: 'text' }>;
  flows: Both<Flow>;
  oneColumn: boolean;
  isCurrent: boolean;
};

export function TextRow({
  row,
  flows,
  oneColumn,
  isCurrent,
}: TextRowProps): ReactElement {
  const styles = useStyles();
  const columns = oneColumn ? (['both'] as const) : SIDES;
  return (
    <CardSlice
      isTop={row.isFirst && row.number === null}
      isBottom={row.isLast}
      isCurrent={isCurrent}
    >
      <Inline gap="none" align="stretch">
        {columns.map(column => (
          <Stack
            grow
            key={column}
            padding="sm"
            testID={`column-${column}`}
            style={column === 'after' && styles.parted}
          >
            <MarkedText fragments={fragmentsOf(flows, row.pieces, column)} />
          </Stack>
        ))}
      </Inline>
    </CardSlice>
  );
}

const useStyles = themedStyles(colors => ({
  parted: { borderLeftWidth: 1, borderLeftColor: colors.hairline },
}));
