import type { ReactElement } from 'react';
import { useWatch, type Control, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '@components/inputs/ChipsField';
import { TextField } from '@components/inputs/TextField';
import { ROLES, type Role } from '@domain/people/records';

type Position = { role: Role; title?: string | null };

export type RoleFieldsProps<Values extends Position> = {
  control: Control<Values>;
};

export function RoleFields<Values extends Position>({
  control,
}: RoleFieldsProps<Values>): ReactElement {
  const { t } = useTranslation();
  const roleField = { control, name: 'role' as Path<Values> };
  const chosen = useWatch(roleField) as Role;
  return (
    <>
      <ChipsField
        {...roleField}
        label={t('people.fields.role')}
        hint={t(`people.roleHints.${chosen}`)}
        options={ROLES.map(role => ({
          value: role,
          label: t(`common.roles.${role}`),
        }))}
      />
      <TextField
        control={control}
        name={'title' as Path<Values>}
        label={t('people.fields.title')}
        placeholder={t('people.fields.titleExample')}
      />
    </>
  );
}
