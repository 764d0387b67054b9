import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FilePlus from 'lucide-react-native/icons/file-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@components/buttons/AddButton';
import { Band } from '@components/common/Band';
import { LiveList } from '@components/common/LiveList';
import { Segments } from '@components/inputs/Segments';
import { MenuSheet } from '@components/modals/MenuSheet';
import type { Survey } from '@domain/surveys/records';
import { TEMPLATES } from '@domain/surveys/startingPoints';
import { useIsAdmin } from '@hooks/useSession';
import { useMyCompletion, useSurveys } from '@hooks/useSurveys';
import { BoardPage } from '@screens/shared/BoardPage';
import type { ScreenProps } from '@typings/routes';
import { SurveyRow } from './SurveyRow';

function ListedSurvey({ survey }: { survey: Survey }): ReactElement {
  return (
    <SurveyRow
      survey={survey}
      submitted={useMyCompletion(survey.id).data?.submitted}
    />
  );
}

export function SurveysScreen({
  navigation,
}: ScreenProps<'Surveys'>): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const [status, setStatus] = useState<Survey['status']>('open');
  const [starting, setStarting] = useState(false);
  const { list, loadMore } = useSurveys(status);
  const filters: Survey['status'][] = isAdmin
    ? ['open', 'closed', 'draft']
    : ['open', 'closed'];

  return (
    <BoardPage title={t('surveys.title')}>
      <Band>
        <Segments
          label={t('surveys.filters.label')}
          value={status}
          onChange={setStatus}
          options={filters.map(value => ({
            value,
            label: t(`surveys.filters.${value}`),
          }))}
        />
      </Band>
      <LiveList
        live={list}
        onEndReached={loadMore}
        empty={{
          icon: ClipboardList,
          title: t(`surveys.empty.${status}`),
          hint: t(isAdmin ? 'surveys.emptyHintAdmin' : 'surveys.emptyHint'),
        }}
        renderItem={survey => <ListedSurvey survey={survey} />}
      />
      {isAdmin && (
        <AddButton
          label={t('surveys.builder.new')}
          onPress={() => setStarting(true)}
        />
      )}
      {starting && (
        <MenuSheet
          title={t('surveys.builder.startFrom')}
          onClose={() => setStarting(false)}
          items={[
            ...TEMPLATES.map(template => ({
              icon: ClipboardList,
              label: t(`surveys.templates.${template}.title`),
              onPress: () => navigation.navigate('SurveyBuilder', { template }),
            })),
            {
              icon: FilePlus,
              label: t('surveys.builder.blank'),
              onPress: () => navigation.navigate('SurveyBuilder', {}),
            },
          ]}
        />
      )}
    </BoardPage>
  );
}
