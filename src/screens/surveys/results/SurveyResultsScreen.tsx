import Hourglass from 'lucide-react-native/icons/hourglass';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/buttons/Button';
import { Banner } from '@components/common/Banner';
import { Inline } from '@components/common/Layout';
import { Loaded } from '@components/common/Loaded';
import { Scroller } from '@components/common/Scroller';
import { StateMessage } from '@components/common/StateMessage';
import type { Survey } from '@domain/surveys/records';
import type { Findings } from '@domain/surveys/results';
import { extentNote, resultsCsv } from '@domain/surveys/resultsCsv';
import { useTask } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { usePlatform } from '@hooks/usePlatform';
import { useSurvey, useSurveyResults } from '@hooks/useSurveys';
import { Page } from '@screens/shared/Page';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { ScreenProps } from '@typings/routes';
import { AnsweredBy } from './AnsweredBy';
import { ResponseRate } from './ResponseRate';
import { ResultCard } from './ResultCard';

function ResultsPage({ survey }: { survey: Survey }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { share } = usePlatform();
  const { run } = useTask();
  const [lookNow, setLookNow] = useState(false);
  const live = useSurveyResults(survey, lookNow);
  const note = live.data && extentNote(live.data);
  const exportable = live.data?.questions.length ? live.data : null;
  const shareCsv = (findings: Findings): Promise<boolean> =>
    run(() =>
      share({
        name: `${survey.title}.csv`,
        mimeType: 'text/csv',
        text: resultsCsv(survey, findings),
      }),
    );

  return (
    <Page
      title={t('surveys.manage.results')}
      actions={[
        exportable && {
          icon: Share2,
          label: t('surveys.results.export'),
          onPress: () => shareCsv(exportable),
        },
      ]}
    >
      <Scroller>
        <Loaded live={live}>
          {({ extent, responseCount, questions, answeredUserIds }) => (
            <>
              <ResponseRate survey={survey} responseCount={responseCount} />
              {extent === 'tooFew' && (
                <StateMessage
                  icon={Hourglass}
                  title={t('surveys.results.tooFew')}
                  hint={t('surveys.results.tooFewHint')}
                />
              )}
              {extent === 'mustChoose' && (
                <Banner
                  tone="gold"
                  title={t('surveys.results.chooseTitle')}
                  text={t('surveys.results.chooseText')}
                >
                  <Inline wrap>
                    <Button
                      grow
                      variant="outlined"
                      label={t('surveys.results.wait')}
                      onPress={navigation.goBack}
                    />
                    <Button
                      grow
                      label={t('surveys.results.lookNow')}
                      onPress={() => setLookNow(true)}
                    />
                  </Inline>
                </Banner>
              )}
              {note ? <Banner text={note} /> : null}
              {survey.questions.map((question, index) => {
                const result = questions.find(
                  ({ questionId }) => questionId === question.id,
                );
                return (
                  result && (
                    <ResultCard
                      key={question.id}
                      number={index + 1}
                      question={question}
                      result={result}
                    />
                  )
                );
              })}
              {answeredUserIds?.length ? (
                <AnsweredBy userIds={answeredUserIds} />
              ) : null}
            </>
          )}
        </Loaded>
      </Scroller>
    </Page>
  );
}

export function SurveyResultsScreen({
  route,
}: ScreenProps<'SurveyResults'>): ReactElement {
  const { t } = useTranslation();
  return (
    <PageWhenLoaded
      title={t('surveys.manage.results')}
      live={useSurvey(route.params.surveyId)}
    >
      {survey => <ResultsPage survey={survey} />}
    </PageWhenLoaded>
  );
}
