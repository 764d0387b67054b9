import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@components/common/Loaded';
import { Scroller } from '@components/common/Scroller';
import { StateMessage } from '@components/common/StateMessage';
import { canOpen } from '@domain/access';
import { usePaper } from '@hooks/usePapers';
import { useMembership } from '@hooks/useSession';
import { ManageSection } from './ManageSection';
import { PaperHero } from './PaperHero';
import { PaperLinks } from './PaperLinks';
import { VersionsSection } from './VersionsSection';

export type PaperDetailProps = { documentId: string };

export function PaperDetail({ documentId }: PaperDetailProps): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  return (
    <Scroller>
      <Loaded live={usePaper(documentId)}>
        {paper =>
          canOpen(membership, paper) ? (
            <>
              <PaperHero paper={paper} />
              <PaperLinks paper={paper} />
              <VersionsSection paper={paper} />
              {membership.role === 'admin' && <ManageSection paper={paper} />}
            </>
          ) : (
            <StateMessage
              icon={Lock}
              title={paper.title}
              hint={t('documents.notes.recused')}
            />
          )
        }
      </Loaded>
    </Scroller>
  );
}
