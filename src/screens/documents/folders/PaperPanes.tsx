import { useIsFocused } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import {
  createContext,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@components/common/Card';
import type { Paper } from '@domain/documents/records';
import { useReadWhileShown } from '@hooks/useNotifications';
import { TwoPanes, useTwoPanes } from '@screens/shared/TwoPanes';
import { PaperDetail } from '../paper/PaperDetail';
import { PaperRow } from '../PaperRow';

/** Null on a phone, where a paper opens on a screen of its own. */
const ChoiceContext = createContext<{
  chosenId: string | null;
  choose(id: string): void;
} | null>(null);

export type PaperPanesProps = { children: ReactNode };

/** A list of `PaperCard`s, with the chosen paper beside it on tablets. */
export function PaperPanes({ children }: PaperPanesProps): ReactElement {
  const { t } = useTranslation();
  const [chosenId, choose] = useState<string | null>(null);
  const isWide = useTwoPanes();
  const shownId = useIsFocused() && isWide && chosenId;
  useReadWhileShown(shownId ? { linkType: 'document', linkId: shownId } : null);
  return (
    <ChoiceContext value={isWide ? { chosenId, choose } : null}>
      <TwoPanes
        detail={
          chosenId && <PaperDetail key={chosenId} documentId={chosenId} />
        }
        prompt={{
          icon: FileText,
          title: t('documents.choose'),
          hint: t('documents.chooseHint'),
        }}
      >
        {children}
      </TwoPanes>
    </ChoiceContext>
  );
}

export type PaperCardProps = { paper: Paper };

export function PaperCard({ paper }: PaperCardProps): ReactElement {
  const panes = useContext(ChoiceContext);
  const tone = panes?.chosenId === paper.id ? 'navy' : undefined;
  return (
    <Card flush stripe={tone}>
      <PaperRow paper={paper} onChoose={panes?.choose} />
    </Card>
  );
}
