import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@components/buttons/TextButton';
import { Card } from '@components/common/Card';
import { Inline, Stack } from '@components/common/Layout';
import { Row } from '@components/common/Row';
import { Text } from '@components/common/Text';
import { Sheet } from '@components/modals/Sheet';
import { pageRanges } from '@domain/compare/pageRanges';
import type { Gap } from '@domain/compare/search/boardSearch';
import { useOnline } from '@hooks/useSession';
import { GrowingGroup } from './GrowingGroup';

export type SearchGapsProps = { gaps: Gap[]; addButtons: ReactNode };

/** Says what was not searched, and offers to fetch what can be. */
export function SearchGaps({
  gaps,
  addButtons,
}: SearchGapsProps): ReactElement {
  const { t } = useTranslation();
  const [listing, setListing] = useState(false);
  const whole = gaps.filter(({ reason }) => reason !== 'pages').length;
  const online = useOnline();
  const summary = [
    !online && t('compare.search.offline'),
    whole > 0 && t('compare.search.notSearched', { count: whole }),
    gaps.length > whole &&
      t('compare.search.partlySearched', { count: gaps.length - whole }),
  ];

  const reasonFor = (gap: Gap): string =>
    gap.reason === 'pages'
      ? t('compare.search.reasons.pages', {
          count: gap.pages.length,
          pages: pageRanges(gap.pages),
        })
      : t(`compare.search.reasons.${gap.reason}`);

  return (
    <Card stripe="gold">
      <Inline>
        <Stack grow>
          <Text variant="detail">{summary.filter(Boolean).join(' ')}</Text>
        </Stack>
        {gaps.length > 0 && (
          <TextButton
            label={t('compare.search.seeWhich')}
            onPress={() => setListing(true)}
          />
        )}
      </Inline>
      {gaps.some(({ reason }) => reason === 'notSaved') && addButtons}
      {listing && (
        <Sheet
          title={t('compare.search.gaps')}
          onClose={() => setListing(false)}
        >
          <GrowingGroup items={gaps} first={25}>
            {gap => (
              <Row
                key={gap.paper.id}
                compact
                title={gap.paper.title}
                detail={reasonFor(gap)}
              />
            )}
          </GrowingGroup>
        </Sheet>
      )}
    </Card>
  );
}
