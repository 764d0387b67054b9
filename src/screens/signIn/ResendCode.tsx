import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { requestCode } from '@domain/people/contracts';
import type { CodePurpose } from '@domain/people/records';
import { useAction, useTask } from '@hooks/useAction';

/** Long enough for the last mail to arrive, since a new code ends the one in it. */
const WAIT_SECONDS = 30;

export type ResendCodeProps = {
  email: string;
  purpose: CodePurpose;
  justSent?: boolean;
};

export function ResendCode({
  email,
  purpose,
  justSent,
}: ResendCodeProps): ReactElement {
  const { t } = useTranslation();
  const request = useAction(requestCode);
  const { busy, run } = useTask();
  const [seconds, setSeconds] = useState(justSent ? WAIT_SECONDS : 0);

  useEffect(() => {
    if (seconds === 0) return;
    const timer = setTimeout(() => setSeconds(seconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [seconds]);

  async function resend(): Promise<void> {
    const done = t(`people.code.resent.${purpose}`);
    if (await run(() => request({ email, purpose }), { done }))
      setSeconds(WAIT_SECONDS);
  }

  return (
    <Button
      compact
      variant="bare"
      label={
        seconds > 0
          ? t('people.code.resendIn', { seconds })
          : t('people.code.resend')
      }
      disabled={seconds > 0}
      busy={busy}
      onPress={resend}
    />
  );
}
