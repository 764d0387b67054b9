import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { ChipsField } from '@components/inputs/ChipsField';
import { DateTimeField } from '@components/inputs/DateTimeField';
import { PickerField } from '@components/inputs/PickerField';
import { Sheet } from '@components/modals/Sheet';
import type { AuditFilter } from '@domain/account/audit';
import { SUBJECTS } from '@domain/contract';
import { useCards } from '@hooks/useDirectory';
import { personOption } from '@screens/shared/options';

export type AuditFilterSheetProps = {
  filter: AuditFilter;
  onApply(filter: AuditFilter): void;
  onClose(): void;
};

export function AuditFilterSheet({
  filter,
  onApply,
  onClose,
}: AuditFilterSheetProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.auditLog' });
  const { control, getValues } = useForm({ defaultValues: filter });
  const people = (useCards().data ?? [])
    .filter(({ fullName }) => fullName)
    .map(personOption)
    .sort((a, b) => a.label.localeCompare(b.label));
  const areas = SUBJECTS.map(value => ({ value, label: t(`areas.${value}`) }));

  function apply(): void {
    onApply(getValues());
    onClose();
  }

  return (
    <Sheet
      title={t('filter')}
      onClose={onClose}
      footer={<Button label={t('showChanges')} onPress={apply} />}
    >
      <ChipsField
        control={control}
        name="subject"
        label={t('area')}
        options={[{ value: '', label: t('anyArea') }, ...areas]}
      />
      <PickerField
        control={control}
        name="actorId"
        label={t('actor')}
        placeholder={t('anyone')}
        options={[{ value: '', label: t('anyone') }, ...people]}
      />
      <DateTimeField
        control={control}
        name="until"
        label={t('until')}
        dateOnly
        optional
      />
    </Sheet>
  );
}
