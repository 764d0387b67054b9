import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Banner } from '@components/common/Banner';
import { Sheet } from '@components/modals/Sheet';
import type { EarlierVersions } from '@domain/documents/contracts';
import { Refusal } from '@domain/Refusal';

interface Asked {
  title: string;
  message: string;
  answer(choice: EarlierVersions): void;
}

interface ExposureQuestion {
  question: ReactNode;
  /** Sends a change, and again with the answer if the server says that it exposes earlier versions. */
  askingIfNeeded(
    title: string,
    send: (choice: EarlierVersions) => Promise<void>,
  ): Promise<void>;
}

export function useExposureQuestion(): ExposureQuestion {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<Asked | null>(null);
  return {
    askingIfNeeded: (title, send) =>
      send(undefined).catch(async error => {
        if (!(error instanceof Refusal) || error.field !== 'earlierVersions')
          throw error;
        const choice = await new Promise<EarlierVersions>(answer =>
          setAsked({ title, message: error.message, answer }),
        );
        setAsked(null);
        if (!choice) throw error;
        return send(choice);
      }),
    question: asked && (
      <Sheet
        title={t('documents.exposure.title')}
        onClose={() => asked.answer(undefined)}
      >
        <Banner tone="gold" title={asked.title} text={asked.message} />
        <Button
          label={t('documents.exposure.withdraw')}
          onPress={() => asked.answer('withdraw')}
        />
        <Button
          variant="outlined"
          label={t('documents.exposure.keep')}
          onPress={() => asked.answer('keep')}
        />
      </Sheet>
    ),
  };
}
