import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@components/common/Icon';
import { Inline } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import type { Engagement } from '@domain/reader/engagement';
import { themedStyles } from '@theme/ThemeProvider';

type BlockProps = { percent?: number; earlier?: boolean };

/** Filled as far as it is read, marked with a clock for an earlier version, and dashed when not opened. */
function Block({ percent, earlier }: BlockProps): ReactElement {
  const styles = useStyles();
  if (percent !== undefined)
    return (
      <View style={[styles.block, styles.opened]}>
        <View style={[styles.read, { width: `${percent}%` }]} />
      </View>
    );
  return (
    <View style={[styles.block, earlier ? styles.earlier : styles.unopened]}>
      {earlier && <Icon glyph={History} size={12} color="onGold" />}
    </View>
  );
}

export type PaperBlocksProps = { papers: Engagement[] };

/** One person's line of the chart: a block for each paper. */
export function PaperBlocks({ papers }: PaperBlocksProps): ReactElement {
  return (
    <Inline wrap gap="xs" aria-hidden>
      {papers.map(({ reading, readEarlier }, index) => (
        <Block key={index} percent={reading?.percent} earlier={readEarlier} />
      ))}
    </Inline>
  );
}

export function BlocksKey(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const entries: [string, BlockProps][] = [
    [t('reader.preparation.read'), { percent: 100 }],
    [t('reader.engagement.readEarlier'), { earlier: true }],
    [t('reader.notOpened'), {}],
  ];
  return (
    <Inline wrap>
      {entries.map(([label, block]) => (
        <Inline key={label} gap="xs">
          <Inline style={styles.sample}>
            <Block {...block} />
          </Inline>
          <Text variant="caption">{label}</Text>
        </Inline>
      ))}
    </Inline>
  );
}

const useStyles = themedStyles(colors => ({
  block: {
    flexGrow: 1,
    flexBasis: 16,
    height: 18,
    borderRadius: 5,
    borderWidth: 1,
    overflow: 'hidden',
  },
  opened: { borderColor: colors.green, backgroundColor: colors.greenTint },
  read: { flex: 1, backgroundColor: colors.green },
  earlier: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.goldDeep,
    backgroundColor: colors.gold,
  },
  unopened: { borderStyle: 'dashed', borderColor: colors.outline },
  sample: { width: 20 },
}));
