import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@components/common/Loaded';
import { RowGroup } from '@components/common/RowGroup';
import type { Paper } from '@domain/documents/records';
import { useIsAdmin } from '@hooks/useSession';
import type { Live } from '@typings/live';
import { PaperRow } from './PaperRow';

export type PaperGroupProps = { papers: Live<Paper[]> };

export function PaperGroup({ papers }: PaperGroupProps): ReactElement {
  const { t } = useTranslation();
  const hint = t(`documents.empty.${useIsAdmin() ? 'adminHint' : 'hint'}`);
  return (
    <Loaded
      compact
      live={papers}
      empty={{ icon: FileText, title: t('documents.empty.title'), hint }}
    >
      {list => (
        <RowGroup>
          {list.map(paper => (
            <PaperRow key={paper.id} paper={paper} />
          ))}
        </RowGroup>
      )}
    </Loaded>
  );
}
