import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Stack } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { useShowMore } from '@components/common/useShowMore';
import type { Option } from '@components/inputs/Chips';
import { OptionRow } from '@components/inputs/OptionRow';
import { SearchBox } from '@components/inputs/SearchBox';
import { matchesSearch } from '@domain/fold';
import { Sheet } from './Sheet';

const SEARCH_FROM = 10;

export type OptionSheetProps<Value> = {
  title: string;
  options: Option<Value>[];
  chosen: Value[];
  multiple?: boolean;
  onPress(value: Value): void;
  onClose(): void;
};

/** A choice among many options, with search. A single choice closes it. */
export function OptionSheet<Value>({
  title,
  options,
  chosen,
  multiple,
  onPress,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  // In a long list, what was chosen leads, and stays in place while more is ticked.
  const [leading] = useState(chosen);
  const isLong = options.length >= SEARCH_FROM;
  const leads = ({ value }: Option<Value>): boolean =>
    isLong && leading.includes(value);
  const matching = [
    ...options.filter(leads),
    ...options.filter(option => !leads(option)),
  ].filter(({ label, detail = '' }) =>
    matchesSearch(`${label} ${detail}`, typed),
  );
  const [shown, showMore] = useShowMore(matching);

  function choose(value: Value): void {
    if (!multiple) onClose();
    onPress(value);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={multiple && <Button label={t('common.done')} onPress={onClose} />}
    >
      {isLong && (
        <SearchBox
          label={t('common.search')}
          value={typed}
          onChange={setTyped}
        />
      )}
      <Stack
        gap="xs"
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={title}
      >
        {shown.map(({ value, label, detail }) => (
          <OptionRow
            key={String(value)}
            label={label}
            detail={detail}
            multiple={multiple}
            checked={chosen.includes(value)}
            onPress={() => choose(value)}
          />
        ))}
      </Stack>
      {matching.length === 0 && (
        <Text color="secondary" align="center">
          {t(typed ? 'common.noMatches' : 'common.noOptions')}
        </Text>
      )}
      {showMore}
    </Sheet>
  );
}
