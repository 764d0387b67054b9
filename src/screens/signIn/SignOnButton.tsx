import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { useSignOn, type SignOnProof } from '@hooks/useSignOn';
import { SignOnWindow } from './SignOnWindow';

export type SignOnButtonProps = {
  /** Checks the form before the person is sent to the provider. */
  isReady?(): Promise<boolean>;
  onProof(proof: SignOnProof): Promise<void>;
};

export function SignOnButton({
  isReady,
  onProof,
}: SignOnButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const signOn = useSignOn();
  if (!signOn) return null;
  return (
    <>
      <Button
        variant="outlined"
        icon={KeyRound}
        label={t('people.signOn.use')}
        busy={signOn.busy}
        onPress={async () => {
          if (!isReady || (await isReady())) signOn.start(onProof);
        }}
      />
      {signOn.visit && <SignOnWindow {...signOn.visit} />}
    </>
  );
}
