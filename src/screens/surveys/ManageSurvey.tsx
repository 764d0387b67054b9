import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@components/common/Row';
import { RowGroup } from '@components/common/RowGroup';
import { Section } from '@components/common/Section';
import {
  closeSurvey,
  deleteSurvey,
  remindOfSurvey,
} from '@domain/surveys/contracts';
import type { Survey } from '@domain/surveys/records';
import { surveyStatusAt } from '@domain/surveys/standing';
import { useAction, useTask } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useNow } from '@hooks/useNow';
import { useReminder } from '@screens/shared/useReminder';
import { ExtendSheet } from './ExtendSheet';

export type ManageSurveyProps = { survey: Survey };

export function ManageSurvey({ survey }: ManageSurveyProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { run } = useTask();
  const [remind, close, remove] = [
    useAction(remindOfSurvey),
    useAction(closeSurvey),
    useAction(deleteSurvey),
  ];
  const [extending, setExtending] = useState(false);
  const status = surveyStatusAt(survey, useNow());
  const named = { surveyId: survey.id };
  const reminder = useReminder(
    () => remind(named),
    t('surveys.manage.remindMessage'),
  );

  const closeNow = (): Promise<boolean> =>
    run(() => close(named), {
      ask: {
        title: t('surveys.manage.closeQuestion'),
        message: t('surveys.manage.closeMessage'),
        confirmLabel: t('surveys.manage.close'),
        destructive: true,
      },
    });
  const deleteDraft = (): Promise<boolean> =>
    run(() => remove(named).then(() => navigation.goBack()), {
      ask: {
        title: t('surveys.manage.deleteQuestion'),
        message: t('surveys.manage.deleteMessage'),
        confirmLabel: t('common.delete'),
        destructive: true,
      },
    });

  return (
    <Section title={t('surveys.manage.section')}>
      <RowGroup>
        {status === 'draft' && (
          <Row
            compact
            icon={Pencil}
            title={t('surveys.builder.edit')}
            onPress={() => navigation.navigate('SurveyBuilder', named)}
          />
        )}
        {status !== 'draft' && (
          <Row
            compact
            icon={ChartColumn}
            tone="gold"
            title={t('surveys.manage.results')}
            onPress={() => navigation.navigate('SurveyResults', named)}
          />
        )}
        {status === 'open' && (
          <Row
            compact
            icon={BellRing}
            title={t('common.reminder.action')}
            onPress={reminder.onPress}
          />
        )}
        {status === 'open' && (
          <Row
            compact
            icon={CalendarPlus}
            title={t('surveys.manage.extend')}
            onPress={() => setExtending(true)}
          />
        )}
        <Row
          compact
          icon={Copy}
          title={t('surveys.builder.duplicate')}
          onPress={() =>
            navigation.navigate('SurveyBuilder', { ...named, duplicate: true })
          }
        />
        {status === 'open' && (
          <Row
            compact
            icon={Lock}
            tone="red"
            title={t('surveys.manage.close')}
            onPress={closeNow}
          />
        )}
        {status === 'draft' && (
          <Row
            compact
            icon={Trash}
            tone="red"
            title={t('common.delete')}
            onPress={deleteDraft}
          />
        )}
      </RowGroup>
      {extending && (
        <ExtendSheet survey={survey} onClose={() => setExtending(false)} />
      )}
    </Section>
  );
}
