import { toCsv, type Cell } from '../csv';
import { percentOf } from '../percent';
import { t } from '../text';
import { optionsOf } from './answers';
import type { Survey, SurveyQuestion } from './records';
import type { Findings, QuestionResult } from './results';

/** Says which responses the figures leave out, if any. */
export function extentNote({ extent, covered }: Findings): string | null {
  if (extent === 'first')
    return t('surveys.results.partial', { count: covered });
  return extent === 'frozen' ? t('surveys.results.frozen') : null;
}

function rowsOf(question: SurveyQuestion, result: QuestionResult): Cell[][] {
  if (result.kind === 'withheld') return [[t('surveys.results.tooFew')]];
  if (result.kind === 'texts') return result.texts.map(text => [text]);
  const rows: Cell[][] = optionsOf(question).map((option, position) => [
    option,
    result.counts[position],
    percentOf(result.counts[position], result.answered),
  ]);
  if (result.average !== null)
    rows.push([t('surveys.results.average'), result.average]);
  if (result.change !== null)
    rows.push([t('surveys.results.columns.change'), result.change]);
  return rows;
}

export function resultsCsv(survey: Survey, findings: Findings): string {
  const note = extentNote(findings);
  return toCsv([
    (['question', 'answer', 'figure', 'percent'] as const).map(column =>
      t(`surveys.results.columns.${column}`),
    ),
    [
      t('surveys.results.responses'),
      null,
      findings.responseCount,
      percentOf(findings.responseCount, survey.askedCount),
    ],
    ...(note ? [[note]] : []),
    ...survey.questions.flatMap(question => {
      const result = findings.questions.find(
        ({ questionId }) => questionId === question.id,
      );
      return result
        ? rowsOf(question, result).map(row => [question.prompt, ...row])
        : [];
    }),
  ]);
}
