import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@components/common/Loaded';
import { Text } from '@components/common/Text';
import { Sheet } from '@components/modals/Sheet';
import { usePageText } from '@hooks/usePaperFile';
import type { Leaf } from '@hooks/useReadingPlace';
import { useWatermark } from '@hooks/useWatermark';
import { mapLive } from '@utils/live';

/** A line that goes on in lower case was only broken by the page's width. */
const reflowed = (text: string): string =>
  text.replace(/\n(?=[a-zà-ÿ])/g, ' ').replace(/\n/g, '\n\n');

export type PageTextSheetProps = { place: Leaf; onClose(): void };

/** A page for screen readers and for large text. */
export function PageTextSheet({
  place: { version, page },
  onClose,
}: PageTextSheetProps): ReactElement {
  const { t } = useTranslation();
  const watermark = useWatermark();
  const words = mapLive(
    usePageText(version, page),
    found => found?.text || null,
  );
  return (
    <Sheet
      title={t('reader.pageOf', { page, pageCount: version.pageCount })}
      onClose={onClose}
      footer={
        watermark && (
          <Text variant="caption" color="secondary" align="center">
            {watermark}
          </Text>
        )
      }
    >
      <Loaded
        live={words}
        empty={{
          icon: ScanLine,
          title: t('reader.viewer.noText'),
          hint: t('reader.viewer.noTextHint'),
        }}
      >
        {text => <Text>{reflowed(text)}</Text>}
      </Loaded>
    </Sheet>
  );
}
