import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, toggled } from '@components/inputs/Chips';
import { FieldFrame } from '@components/inputs/FieldFrame';
import { useInterests } from '@hooks/useInterests';

export type RegisteredInterestChipsProps = {
  userId: string;
  text: string;
  onChoose(text: string): void;
};

/** Each entry of the person's register adds a line to the declaration, so nothing is typed twice. */
export function RegisteredInterestChips({
  userId,
  text,
  onChoose,
}: RegisteredInterestChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const interests = useInterests(userId).data ?? [];
  if (interests.length === 0) return null;
  const label = t('decisions.declarations.fromRegister');
  const lines = text.split('\n').filter(Boolean);
  return (
    <FieldFrame label={label}>
      <Chips
        multiple
        label={label}
        chosen={lines}
        options={interests.map(({ organisation, nature }) => ({
          label: organisation,
          value: t('common.labelled', {
            label: organisation,
            value: nature.replace(/\s+/g, ' '),
          }),
        }))}
        onPress={line => onChoose(toggled(lines, line).join('\n'))}
      />
    </FieldFrame>
  );
}
