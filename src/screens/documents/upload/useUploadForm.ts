import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useFeedback } from '@components/modals/FeedbackProvider';
import {
  accessOf,
  placementFor,
  uploadForm,
  type Placement,
  type UploadForm,
} from '@domain/documents/forms';
import type { Paper } from '@domain/documents/records';
import { titleOfFile } from '@domain/documents/titles';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useSchemaForm, type SchemaForm } from '@hooks/useSchemaForm';
import { useNamesakes, useUploads, type QueuedFile } from '@hooks/useUploads';
import type { PickedFile } from '@typings/files';
import { useExposureQuestion } from '../access/useExposureQuestion';

export interface FileEntry extends QueuedFile {
  key: string;
  index: number;
  /** The paper of which it becomes a version. */
  earlier: Paper | null | undefined;
  placement: Placement;
}

interface Uploading {
  form: SchemaForm<UploadForm>;
  entries: FileEntry[];
  question: ReactNode;
  add(files: PickedFile[]): void;
  remove(entry: FileEntry): void;
  cancel(): void;
}

export function useUploadForm(
  start: Placement,
  replaces: Paper | null,
): Uploading {
  const navigation = useAppNavigation();
  const { toast } = useFeedback();
  const uploads = useUploads();
  const exposure = useExposureQuestion();
  const isCancelled = useRef(false);
  const [chosen, setChosen] = useState(
    start.meetingId && !replaces ? ['meetingId'] : [],
  );

  async function publishAll(values: UploadForm): Promise<number> {
    isCancelled.current = false;
    const isUnpublished = ({ key }: { key: string }): boolean =>
      uploads.get(key)?.state.phase !== 'published';
    for (const { key, title } of values.files.filter(isUnpublished)) {
      try {
        const earlier = await namesakes.lookUp(title);
        const { access, ...place } = placementFor(values, chosen, earlier);
        if (isCancelled.current) break;
        await exposure.askingIfNeeded(title, earlierVersions =>
          uploads.publish(key, {
            title,
            earlierVersions,
            ...place,
            ...accessOf(access),
          }),
        );
      } catch (error) {
        // With the server out of reach, the other files would only fail in turn.
        if (uploads.fail(key, error).code === 'unavailable') break;
      }
    }
    const count = values.files.filter(isUnpublished).length;
    if (count > 0)
      throw new Refusal(t('documents.upload.notPublished', { count }));
    return values.files.length;
  }

  const form: SchemaForm<UploadForm> = useSchemaForm({
    schema: uploadForm,
    defaults: { ...start, files: [] },
    save: publishAll,
    onSaved(count) {
      toast(t('documents.upload.published', { count }));
      navigation.goBack();
    },
  });
  const { control, watch } = form;
  const list = useFieldArray({ control, name: 'files' });
  const values = useWatch({ control }) as UploadForm;
  const namesakes = useNamesakes(values.files.map(({ title }) => title));
  const entries = values.files.flatMap(({ key, title }, index) => {
    const queued = uploads.get(key);
    const earlier = namesakes.known(title);
    const placement = placementFor(values, chosen, earlier);
    return queued ? [{ ...queued, key, index, earlier, placement }] : [];
  });

  useEffect(() => {
    // Only a person's own change has a type.
    const changes = watch((_values, { name, type }) => {
      const part = type && name?.split('.')[0];
      if (part) setChosen(parts => [...new Set([...parts, part])]);
    });
    return () => {
      changes.unsubscribe();
      isCancelled.current = true;
    };
  }, [watch]);

  const soleEarlier = entries.length === 1 ? entries[0].earlier : null;
  const startFromEarlier = useEffectEvent(() => {
    const { folderId, meetingId, access } = entries[0].placement;
    form.setValue('folderId', folderId);
    form.setValue('meetingId', meetingId);
    form.setValue('access', access);
  });
  useEffect(() => {
    if (soleEarlier) startFromEarlier();
  }, [soleEarlier]);

  return {
    form,
    entries,
    question: exposure.question,
    add(files) {
      const isReplacement = entries.length + files.length === 1;
      // Published files leave the list, so that a new file can take one's title.
      const published = entries.filter(
        ({ state }) => state.phase === 'published',
      );
      if (published.length > 0) {
        list.remove(published.map(({ index }) => index));
        namesakes.forget();
      }
      list.append(
        files.map(file => ({
          key: uploads.add(file),
          title:
            replaces && isReplacement ? replaces.title : titleOfFile(file.name),
        })),
        { shouldFocus: false },
      );
    },
    remove({ key, index }) {
      uploads.remove(key);
      list.remove(index);
    },
    cancel() {
      isCancelled.current = true;
      uploads.cancelAll();
    },
  };
}
