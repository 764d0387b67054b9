import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/common/Banner';
import { Loaded } from '@components/common/Loaded';
import { Scroller } from '@components/common/Scroller';
import { StateMessage } from '@components/common/StateMessage';
import { pageRanges } from '@domain/compare/pageRanges';
import { SIDES, type Both } from '@domain/compare/spans';
import type { Version } from '@domain/documents/records';
import { useComparison } from '@hooks/useComparison';
import { ChangeList } from './ChangeList';

export type ComparedVersionsProps = { pair: Both<Version>; oneColumn: boolean };

export function ComparedVersions({
  pair,
  oneColumn,
}: ComparedVersionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Loaded live={useComparison(pair)}>
      {({ flows, outline, notCompared }) => {
        const gaps = SIDES.filter(side => notCompared[side].length > 0).map(
          side =>
            t('compare.notCompared.pages', {
              version: pair[side].version,
              count: notCompared[side].length,
              pages: pageRanges(notCompared[side]),
            }),
        );
        const warning = gaps.length > 0 && (
          <Banner
            tone="gold"
            title={t('compare.notCompared.title')}
            text={gaps.join(' ')}
          />
        );
        return outline.some(({ kind }) => kind !== 'unchanged') ? (
          <ChangeList
            flows={flows}
            outline={outline}
            pair={pair}
            oneColumn={oneColumn}
            header={warning}
          />
        ) : (
          <Scroller>
            {warning}
            <StateMessage
              icon={CircleCheck}
              tone="green"
              title={t('compare.same')}
              hint={t('compare.sameHint')}
            />
          </Scroller>
        );
      }}
    </Loaded>
  );
}
