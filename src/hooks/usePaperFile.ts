import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { PageText } from '@domain/documents/pageText';
import type { Version } from '@domain/documents/records';
import {
  filePath,
  openPaperFile,
  progressKey,
} from '@services/paperFiles.service';
import { loadPage, saveText } from '@services/paperText.service';
import type { LocalFile } from '@typings/files';
import { useFetched, type Fetched } from './useFetched';
import { useServices } from './useServices';
import { useOnline } from './useSession';

export function usePaperFile(version: Version): Fetched<LocalFile> {
  const services = useServices();
  return useFetched([filePath(services, version)], () =>
    openPaperFile(services, version),
  );
}

/** From 0 to 1; null when no download is under way. */
export function useDownloadProgress(version: Version): number | null {
  const { data } = useQuery<number>({
    queryKey: progressKey(filePath(useServices(), version)),
    queryFn: skipToken,
  });
  return data === undefined || data === 1 ? null : data;
}

/** Opens the file again: a fresh copy when there is a connection, and otherwise the only one. */
export function useReopenFile(version: Version): () => Promise<void> {
  const services = useServices();
  const online = useOnline();
  const path = filePath(services, version);
  return async () => {
    if (online) await services.platform.downloads.remove(path);
    await services.saved.queryClient.resetQueries({
      queryKey: [path],
      exact: true,
    });
  };
}

/** Loads nothing while `page` is null. `settled` waits for the text, and gives null if it cannot be had. */
export function usePageText(
  version: Version,
  page: number | null,
): Fetched<PageText | null> & { settled(): Promise<PageText | null> } {
  const services = useServices();
  const load = async (): Promise<PageText | null> =>
    page ? loadPage(services, version, page) : null;
  const text = useFetched([filePath(services, version), 'text', page], load);
  return {
    ...text,
    settled: async () => text.data ?? load().catch(() => null),
  };
}

/** Keeps an opened paper's text too, so that finding and highlighting work offline. */
export function useKeptText(version: Version | null): void {
  const services = useServices();
  const online = useOnline();
  useEffect(() => {
    if (version && online)
      saveText(services, version).catch(error =>
        services.platform.crashReporter.capture(error, 'sync'),
      );
  }, [services, version, online]);
}
