import { useFocusEffect } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Band } from '@components/common/Band';
import { Scroller } from '@components/common/Scroller';
import { StateMessage } from '@components/common/StateMessage';
import { SearchBox } from '@components/inputs/SearchBox';
import { patternFor } from '@domain/compare/search/find';
import { BoardPage } from '@screens/shared/BoardPage';
import { AddTextButtons, type TextSource } from './AddTextButtons';
import { SavingTextBar } from './SavingTextBar';
import { SearchResults } from './SearchResults';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [adding, setAdding] = useState<TextSource | null>(null);
  const [round, setRound] = useState(0);
  const searchAgain = useCallback(() => setRound(last => last + 1), []);
  // A paper that was opened from here has been saved meanwhile.
  useFocusEffect(searchAgain);

  function endAdding(): void {
    setAdding(null);
    searchAgain();
  }

  const addButtons = (
    <AddTextButtons disabled={adding !== null} onPick={setAdding} />
  );
  return (
    <BoardPage title={t('compare.search.title')}>
      <Band>
        <SearchBox
          autoFocus
          label={t('compare.search.label')}
          value={typed}
          onChange={setTyped}
        />
        {adding && <SavingTextBar source={adding} onEnd={endAdding} />}
      </Band>
      {patternFor(typed) ? (
        <SearchResults typed={typed} round={round} addButtons={addButtons} />
      ) : (
        <Scroller>
          <StateMessage
            icon={Search}
            title={t('compare.search.start')}
            hint={t('compare.search.startHint')}
          />
          {addButtons}
        </Scroller>
      )}
    </BoardPage>
  );
}
