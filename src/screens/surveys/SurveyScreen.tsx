import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/common/Banner';
import { Hero } from '@components/common/Hero';
import { Scroller } from '@components/common/Scroller';
import { useNow } from '@hooks/useNow';
import { useIsAdmin } from '@hooks/useSession';
import { useMyCompletion, useSurvey } from '@hooks/useSurveys';
import { Page } from '@screens/shared/Page';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { ScreenProps } from '@typings/routes';
import { allLive, mapLive } from '@utils/live';
import { AnswerPage } from './answering/AnswerPage';
import { ManageSurvey } from './ManageSurvey';
import { stateOf, summaryOf, timingOf } from './surveyWording';

export function SurveyScreen({ route }: ScreenProps<'Survey'>): ReactElement {
  const { t } = useTranslation();
  const { surveyId } = route.params;
  const isAdmin = useIsAdmin();
  const now = useNow();
  const parts = allLive({
    survey: useSurvey(surveyId),
    completion: useMyCompletion(surveyId),
  });

  return (
    <PageWhenLoaded
      title={t('surveys.kinds.survey')}
      live={mapLive(
        parts,
        ({ survey, completion }) => survey && { survey, completion },
      )}
    >
      {({ survey, completion }) => {
        const state = stateOf(survey, now);
        const head = (
          <>
            <Hero
              title={survey.title}
              subtitle={survey.introduction}
              status={t(`surveys.states.${state}`)}
              facts={[
                { icon: ClipboardList, text: summaryOf(survey) },
                { icon: CalendarClock, text: timingOf(survey, now) },
              ]}
            />
            {completion?.submitted && (
              <Banner tone="green" text={t('surveys.answer.thanks')} />
            )}
            {state === 'closed' && <Banner text={t('surveys.answer.closed')} />}
            {state === 'open' && !completion && !isAdmin && (
              <Banner text={t('surveys.answer.notAsked')} />
            )}
            {isAdmin && <ManageSurvey survey={survey} />}
          </>
        );
        if (state === 'open' && completion && !completion.submitted)
          return <AnswerPage survey={survey}>{head}</AnswerPage>;
        return (
          <Page title={t(`surveys.kinds.${survey.kind}`)}>
            <Scroller>{head}</Scroller>
          </Page>
        );
      }}
    </PageWhenLoaded>
  );
}
