import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/minus';
import PanelTop from 'lucide-react-native/icons/panel-top';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tappable } from '@components/buttons/Tappable';
import { Icon } from '@components/common/Icon';
import { Inline } from '@components/common/Layout';
import { Tag } from '@components/common/Tag';
import { Text } from '@components/common/Text';
import { effectOf, type Change } from '@domain/compare/outline';
import { pageRanges } from '@domain/compare/pageRanges';
import type { Both } from '@domain/compare/spans';
import type { Flow } from '@domain/compare/text/Flow';
import { whereToOpen } from '@domain/compare/whereToOpen';
import type { Version } from '@domain/documents/records';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { space } from '@theme/spacing';
import { themedStyles } from '@theme/ThemeProvider';
import { CardSlice } from './CardSlice';

const LOOKS = {
  added: { tone: 'green', icon: Plus },
  removed: { tone: 'red', icon: Minus },
  changed: { tone: 'navy', icon: Pencil },
  moved: { tone: 'gold', icon: ArrowDownUp },
  margin: { tone: 'grey', icon: PanelTop },
} as const;

export type ChangeHeadingProps = {
  change: Change;
  flows: Both<Flow>;
  pair: Both<Version>;
  isCurrent: boolean;
};

/** Names a change, and opens its page. */
export function ChangeHeading({
  change,
  flows,
  pair,
  isCurrent,
}: ChangeHeadingProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const effect = effectOf(change);
  const { side, page, find } = whereToOpen(flows, change);
  const { documentId, id: versionId, version } = pair[side];

  function place(): string {
    if (effect === 'moved') return t('compare.movedPages', { ...change.page });
    if (side === 'before') return t('compare.earlierPage', { version, page });
    const pages = effect === 'margin' ? change.pages : [page];
    return t('compare.pages', {
      count: pages.length,
      pages: pageRanges(pages),
    });
  }

  return (
    <CardSlice isTop isBottom={false} isCurrent={isCurrent}>
      <Tappable
        style={styles.heading}
        onPress={() =>
          navigation.push('Viewer', { documentId, versionId, page, find })
        }
      >
        <Inline wrap gap="xs" justify="space-between">
          <Tag label={t(`compare.effects.${effect}`)} {...LOOKS[effect]} />
          <Inline gap="none" style={styles.place}>
            <Text variant="detailStrong" color="goldText">
              {place()}
            </Text>
            <Icon glyph={ChevronRight} size={16} color="goldText" />
          </Inline>
        </Inline>
      </Tappable>
    </CardSlice>
  );
}

const useStyles = themedStyles(colors => ({
  heading: {
    padding: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  place: { maxWidth: '100%' },
}));
