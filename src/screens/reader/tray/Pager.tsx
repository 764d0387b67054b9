import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@components/buttons/IconButton';
import { Tappable } from '@components/buttons/Tappable';
import { Inline } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import type { ReadingPlace } from '@hooks/useReadingPlace';
import { Scrubber } from './Scrubber';

/** Room for a digit in both figures, so that the scrubber keeps its length as they change. */
const DIGIT_PAIR = 18;

export type PagerProps = { place: ReadingPlace; onAskPage(): void };

export function Pager({ place, onAskPage }: PagerProps): ReactElement {
  const { t } = useTranslation();
  const [scrubbed, setScrubbed] = useState<number | null>(null);
  const { pageCount } = place.version;
  const page = scrubbed ?? place.page;
  return (
    <Inline gap="none">
      <IconButton
        variant="bareOnNavy"
        icon={ChevronLeft}
        label={t('reader.viewer.previous')}
        disabled={!place.previous}
        onPress={() => place.turn(-1)}
      />
      <Scrubber
        page={page}
        pageCount={pageCount}
        onScrub={setScrubbed}
        onChoose={place.goToPage}
      />
      <Tappable
        aria-label={t('reader.viewer.goToPageFrom', { page, pageCount })}
        onPress={() => onAskPage()}
        style={{ minWidth: (String(pageCount).length + 2) * DIGIT_PAIR }}
      >
        <Text
          variant="detailStrong"
          color="onNavy"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.figures}
        >
          {t('reader.viewer.position', { page, pageCount })}
        </Text>
      </Tappable>
      <IconButton
        variant="bareOnNavy"
        icon={ChevronRight}
        label={t('reader.viewer.next')}
        disabled={!place.next}
        onPress={() => place.turn(1)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
});
