import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '@components/inputs/ChipsField';
import { SwitchField } from '@components/inputs/SwitchField';
import type { AccessForm } from '@domain/documents/forms';
import { useCommittees } from '@hooks/useBoard';

export type AccessFieldsProps<Values extends AccessForm> = {
  control: Control<Values>;
};

export function AccessFields<Values extends AccessForm>(
  props: AccessFieldsProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  const control = props.control as unknown as Control<AccessForm>;
  const committees = useCommittees().data;
  const restricted = useWatch({ control, name: 'access.restricted' });
  return (
    <>
      <ChipsField
        control={control}
        name="access.restricted"
        label={t('documents.access.who')}
        options={[
          { value: false, label: t('documents.access.all') },
          { value: true, label: t('documents.access.committees') },
        ]}
      />
      {restricted ? (
        <ChipsField
          multiple
          control={control}
          name="access.accessCommitteeIds"
          label={t('documents.access.which')}
          hint={t(
            `documents.access.${committees?.length === 0 ? 'noCommittees' : 'adminsToo'}`,
          )}
          options={(committees ?? []).map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
        />
      ) : (
        <SwitchField
          control={control}
          name="access.visibleToLeaders"
          label={t('documents.access.leaders')}
          hint={t('documents.access.leadersHint')}
        />
      )}
    </>
  );
}
