import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Button } from '@components/buttons/Button';
import { Banner } from '@components/common/Banner';
import { Inline } from '@components/common/Layout';
import type { SchemaForm } from '@hooks/useSchemaForm';

export type SaveBarProps = {
  form: Pick<SchemaForm<never>, 'submit' | 'failure' | 'saving' | 'unsaved'> & {
    tries?: number;
  };
  saveLabel?: string;
  /** In place of `form.submit`, for a form that has more than one way to save. */
  onSave?(): void;
  /** A lesser button before the main one. */
  secondary?: ReactNode;
};

/** A form's main button, under the reason why the last try failed. */
export function SaveBar({
  form,
  saveLabel,
  onSave = form.submit,
  secondary,
}: SaveBarProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => {
    if (form.failure) AccessibilityInfo.announceForAccessibility(form.failure);
  }, [form.failure]);
  return (
    <>
      {form.failure ? <Banner tone="red" text={form.failure} /> : null}
      <Inline wrap>
        {secondary}
        <Button
          grow
          label={saveLabel ?? t('common.save')}
          busy={form.saving}
          onPress={onSave}
        />
      </Inline>
    </>
  );
}
