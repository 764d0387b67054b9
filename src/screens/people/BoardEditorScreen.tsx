import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/common/Banner';
import { Card } from '@components/common/Card';
import { Section } from '@components/common/Section';
import { SwitchField } from '@components/inputs/SwitchField';
import { TextField } from '@components/inputs/TextField';
import { TimeZoneField } from '@components/inputs/TimeZoneField';
import { useFeedback } from '@components/modals/FeedbackProvider';
import { createBoard, updateBoard } from '@domain/people/contracts';
import type { Board } from '@domain/people/records';
import { useAction } from '@hooks/useAction';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { useBoard } from '@hooks/useBoard';
import { useGainBoard } from '@hooks/useJoining';
import { useOpenBoard } from '@hooks/useOpenBoard';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { FormPage } from '@screens/shared/FormPage';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { ScreenProps } from '@typings/routes';
import { QuorumField } from './QuorumField';

const NEW_BOARD = { name: '', watermark: true, quorum: null };

function BoardForm({
  title,
  present,
  creating,
}: {
  title: string;
  present: Board;
  creating: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const { toast } = useFeedback();
  const openBoard = useOpenBoard();
  const create = useGainBoard(createBoard);
  const update = useAction(updateBoard);
  const { id, quorum, ...details } = creating
    ? { ...present, ...NEW_BOARD }
    : present;
  const form = useSchemaForm({
    schema: updateBoard.input,
    shared: !creating,
    defaults: {
      boardId: id,
      board: { ...details, quorum: String(quorum ?? '') },
    },
    save: async values => (creating ? create(values) : update(values)),
    onSaved(createdId) {
      toast(t(createdId ? 'people.board.created' : 'common.saved'));
      if (createdId) openBoard(createdId);
      goBack();
    },
  });
  const { control } = form;

  return (
    <FormPage
      title={title}
      form={form}
      saveLabel={creating ? t('people.board.createAction') : undefined}
    >
      {creating && <Banner text={t('people.board.createHint')} />}
      <Card>
        <TextField
          control={control}
          name="board.name"
          label={t('people.board.name')}
        />
        <TextField
          control={control}
          name="board.companyName"
          label={t('people.board.company')}
        />
        <TimeZoneField
          control={control}
          name="board.timeZone"
          label={t('people.board.timeZone')}
        />
      </Card>
      <Section title={t('people.board.rules')}>
        <Card>
          <QuorumField control={control} name="board.quorum" />
          <SwitchField
            control={control}
            name="board.watermark"
            label={t('people.board.watermark')}
            hint={t('people.board.watermarkHint')}
          />
        </Card>
      </Section>
    </FormPage>
  );
}

export function BoardEditorScreen({
  route,
}: ScreenProps<'BoardEditor'>): ReactElement {
  const { t } = useTranslation();
  const { creating } = route.params;
  const title = t(creating ? 'people.board.create' : 'people.board.edit');
  return (
    <PageWhenLoaded title={title} live={useBoard()}>
      {present => (
        <BoardForm title={title} present={present} creating={creating} />
      )}
    </PageWhenLoaded>
  );
}
