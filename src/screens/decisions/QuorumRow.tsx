import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Meter } from '@components/common/Meter';
import { Row } from '@components/common/Row';
import { Tag } from '@components/common/Tag';
import type { Quorum } from '@domain/decisions/quorum';

export type QuorumRowProps = {
  basis: 'byRsvp' | 'inRoom' | 'forItem';
  quorum: Quorum;
};

export function QuorumRow({ basis, quorum }: QuorumRowProps): ReactElement {
  const { t } = useTranslation();
  const { met, counted, needed } = quorum;
  const title = t(`decisions.quorum.${basis}.title`);
  const tone = met ? 'green' : 'gold';
  return (
    <Row
      compact
      testID={`quorum-${basis}`}
      title={title}
      detail={t(`decisions.quorum.${basis}.count`, { count: counted, needed })}
      tag={
        <Tag
          tone={tone}
          label={t(`decisions.quorum.${basis}.${met ? 'met' : 'short'}`)}
        />
      }
    >
      <Meter label={title} tone={tone} fraction={counted / needed} />
    </Row>
  );
}
