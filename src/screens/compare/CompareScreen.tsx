import Columns2 from 'lucide-react-native/icons/columns-2';
import FileText from 'lucide-react-native/icons/file-text';
import Rows3 from 'lucide-react-native/icons/rows-3';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Scroller } from '@components/common/Scroller';
import { StateMessage } from '@components/common/StateMessage';
import { canOpen } from '@domain/access';
import { versionPair } from '@domain/compare/versionPair';
import { useDeviceValue } from '@hooks/useDeviceValue';
import { usePaper, useVersions } from '@hooks/usePapers';
import { useMembership } from '@hooks/useSession';
import { Page } from '@screens/shared/Page';
import { PageWhenLoaded } from '@screens/shared/PageWhenLoaded';
import type { ScreenProps } from '@typings/routes';
import { mapLive } from '@utils/live';
import { ComparedVersions } from './ComparedVersions';
import { VersionPickers } from './VersionPickers';

export function CompareScreen({
  route,
  navigation,
}: ScreenProps<'Compare'>): ReactElement {
  const { documentId, fromVersionId, toVersionId } = route.params;
  const { t } = useTranslation();
  const membership = useMembership();
  const paper = usePaper(documentId);
  const allVersions = useVersions(documentId);
  const [wanted, setWanted] = useState({
    before: fromVersionId,
    after: toVersionId,
  });
  const [oneColumn, setOneColumn] = useDeviceValue<true>('compareInOneColumn');
  const isLost =
    paper.status === 'ready' &&
    !(paper.data && canOpen(membership, paper.data));

  return (
    <PageWhenLoaded
      title={t('compare.title')}
      live={isLost ? mapLive(paper, () => null) : allVersions}
    >
      {versions => {
        const pair = versionPair(versions, wanted);
        const scan = [pair?.after, pair?.before].find(each => !each?.hasText);
        return (
          <Page
            title={t('compare.title')}
            subtitle={paper.data?.title}
            actions={[
              pair &&
                !scan && {
                  icon: oneColumn ? Columns2 : Rows3,
                  label: t(
                    oneColumn ? 'compare.sideBySide' : 'compare.oneColumn',
                  ),
                  onPress: () => setOneColumn(oneColumn ? null : true),
                },
            ]}
          >
            {pair && (
              <VersionPickers
                versions={versions}
                pair={pair}
                onChange={setWanted}
              />
            )}
            {pair && !scan ? (
              <ComparedVersions
                key={pair.before.id + pair.after.id}
                pair={pair}
                oneColumn={oneColumn ?? false}
              />
            ) : (
              <Scroller>
                {scan ? (
                  <StateMessage
                    icon={ScanLine}
                    tone="gold"
                    title={t('compare.noText')}
                    hint={t('compare.noTextHint', { version: scan.version })}
                    action={{
                      label: t('compare.openVersion', {
                        version: scan.version,
                      }),
                      onPress: () =>
                        navigation.push('Viewer', {
                          documentId,
                          versionId: scan.id,
                        }),
                    }}
                  />
                ) : (
                  <StateMessage
                    icon={FileText}
                    title={t('compare.oneVersion')}
                    hint={t('compare.oneVersionHint')}
                  />
                )}
              </Scroller>
            )}
          </Page>
        );
      }}
    </PageWhenLoaded>
  );
}
