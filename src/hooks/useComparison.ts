import type { Comparison } from '@domain/compare/comparison';
import { outlineOf, type Passage } from '@domain/compare/outline';
import { inSlices } from '@domain/compare/slices';
import type { Both } from '@domain/compare/spans';
import type { Version } from '@domain/documents/records';
import { compareVersions } from '@services/comparison.service';
import type { Live } from '@typings/live';
import { useDeviceWork } from './useDeviceWork';
import { useServices } from './useServices';

export type OutlinedComparison = Pick<Comparison, 'flows' | 'notCompared'> & {
  outline: Passage[];
};

export function useComparison(
  versions: Both<Version>,
): Live<OutlinedComparison> {
  const services = useServices();
  return useDeviceWork(
    ['comparison', versions.before.id, versions.after.id],
    async signal => {
      const comparison = await compareVersions(services, versions, signal);
      const { flows, notCompared } = comparison;
      const outline = await inSlices(outlineOf(comparison), signal);
      return { flows, notCompared, outline };
    },
  );
}
