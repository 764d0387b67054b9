import { matchesSearch } from '../fold';
import { t } from '../text';
import { formatInstant } from '../time';
import type { Resolution } from './records';
import { isDecided } from './voting';
import { numberText } from './wording';

function wordsOf(resolution: Resolution): string {
  const entry = isDecided(resolution)
    ? [
        numberText(resolution.number),
        t(`decisions.outcomes.${resolution.result.outcome}`),
        formatInstant(resolution.closedAt, 'longDate'),
      ]
    : [];
  return [...entry, resolution.title, resolution.text].join(' ');
}

/** By title, wording, outcome, date or number. "Resolution 12", "No. 12" and "#12" find just that one. */
export function searchResolutions(
  resolutions: Resolution[],
  typed: string,
): Resolution[] {
  const sought = typed.trim();
  if (!sought) return resolutions;
  const cited = /^(?:resolution|res\.?|no\.?|#)\s*(\d+)$/i.exec(sought);
  return resolutions.filter(resolution =>
    cited
      ? resolution.number === Number(cited[1])
      : matchesSearch(wordsOf(resolution), sought),
  );
}
