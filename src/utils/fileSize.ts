import { t } from '@domain/text';

const KB = 1024;
const MB = KB * KB;

export function formatFileSize(bytes: number): string {
  return bytes < MB
    ? t('common.kilobytes', { size: Math.ceil(bytes / KB) })
    : t('common.megabytes', { size: (bytes / MB).toFixed(1) });
}
