import fc from 'fast-check';
import Papa from 'papaparse';
import { answersSchema } from '@domain/surveys/answers';
import { questionForm } from '@domain/surveys/contracts';
import { batchOf, findingsOf, withChanges } from '@domain/surveys/results';
import { resultsCsv } from '@domain/surveys/resultsCsv';
import { blankQuestion } from '@domain/surveys/startingPoints';

const question = changes =>
  questionForm.parse(blankQuestion({ prompt: 'Well?', ...changes }));
const unshuffled = texts => texts;
const responsesOf = answers =>
  answers.map((given, index) => ({ answers: given, batch: batchOf(index) }));

describe('what an administrator can learn from an anonymous survey', () => {
  // Each person picks the choice with their own number, so a result shows exactly whom it covers.
  const choices = Array.from({ length: 20 }, (_, person) => person).join('\n');
  const questions = [
    question({ id: 'qRequired', type: 'single', choices }),
    question({ id: 'qOptional', type: 'single', choices, required: false }),
    question({ id: 'qText', type: 'text' }),
  ];
  const peopleIn = result =>
    result.kind === 'texts'
      ? result.texts.map(Number)
      : result.counts.flatMap((count, person) => (count ? [person] : []));
  const findings = (status, answers, seenEarly) =>
    findingsOf(
      { questions, anonymous: true, status },
      responsesOf(answers),
      seenEarly,
      unshuffled,
    );
  const answersOf = (person, skips = false) => ({
    qRequired: [person],
    qOptional: skips ? [] : [person],
    qText: String(person),
  });
  const first = count =>
    Array.from({ length: count }, (_, person) => answersOf(person));

  test('no two results of a question differ by fewer than three people', () => {
    const step = fc.record({
      skips: fc.boolean(),
      reads: fc.boolean(),
      looksNow: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(step, { maxLength: 20, size: 'max' }), steps => {
        const [answers, shown] = [[], []];
        let seenEarly = false;
        steps.forEach(({ skips, reads, looksNow }, person) => {
          answers.push(answersOf(person, skips));
          seenEarly ||= reads && looksNow && answers.length >= 3;
          if (reads)
            shown.push(...findings('open', answers, seenEarly).questions);
        });
        shown.push(...findings('closed', answers, seenEarly).questions);

        for (const { id } of questions) {
          const sets = [
            [],
            ...shown
              .filter(
                result =>
                  result.questionId === id && result.kind !== 'withheld',
              )
              .map(peopleIn),
          ];
          const differences = sets.flatMap(one =>
            sets.map(
              other => one.filter(person => !other.includes(person)).length,
            ),
          );
          expect(
            differences.filter(
              difference => difference === 1 || difference === 2,
            ),
          ).toEqual([]);
        }
      }),
      { seed: 7, numRuns: 500 },
    );
  });

  test.each([
    [3, 3],
    [8, 3],
    [9, 6],
    [11, 6],
    [12, 9],
  ])('while open, %i responses show the first %i', (count, covered) => {
    expect(findings('open', first(count), true)).toMatchObject({
      extent: 'first',
      covered,
      questions: [{ questionId: 'qRequired', answered: covered }],
    });
  });

  test('closing on five shows all five, unless the first three were seen', () => {
    const answered = seenEarly =>
      findings('closed', first(5), seenEarly).questions.map(
        result => result.answered,
      );
    expect([answered(false), answered(true)]).toEqual([
      [5, 5, 5],
      [3, 5, 5],
    ]);
  });
});

test('the CSV has the figures of the screen, the change only of a question worded alike, and no formula', () => {
  const asked = [
    question({ id: 'q1' }),
    question({ id: 'q2', prompt: 'Reworded' }),
    question({ id: 'q3', type: 'text', prompt: 'More?' }),
  ];
  const survey = {
    questions: asked,
    anonymous: true,
    status: 'closed',
    askedCount: 4,
  };
  const resultsFor = points =>
    findingsOf(
      survey,
      responsesOf(
        points.map(point => ({ q1: [point - 1], q2: [0], q3: '=1+1' })),
      ),
      false,
      unshuffled,
    );
  const now = resultsFor([3, 3, 4]);
  const questions = withChanges(
    { asked, results: now.questions },
    {
      asked: [asked[0], { ...asked[1], prompt: 'Old words' }],
      results: resultsFor([4, 4, 4]).questions,
    },
  );

  const rows = Papa.parse(resultsCsv(survey, { ...now, questions })).data.map(
    row => row.join('|'),
  );
  expect(rows).toEqual(
    expect.arrayContaining([
      'Responses||3|75',
      'Well?|3|2|67',
      'Well?|Average|3.3',
      "More?|'=1+1",
    ]),
  );
  expect(rows.filter(row => row.includes('Change'))).toEqual([
    'Well?|Change since last time|-0.7',
  ]);
});

test.each([
  ['a missing required answer', {}],
  ['a point off the scale', { q1: [5] }],
  ['two points at once', { q1: [1, 2] }],
  ['text for a scale', { q1: 'four' }],
  ['an unknown question', { q1: [1], q9: [1] }],
  ['too much text', { q1: [1], q2: 'x'.repeat(3001) }],
])('%s is refused', (_name, answers) => {
  const schema = answersSchema([
    question({ id: 'q1' }),
    question({ id: 'q2', type: 'text', required: false }),
  ]);
  expect([
    schema.safeParse({ q1: [1] }).success,
    schema.safeParse(answers).success,
  ]).toEqual([true, false]);
});
