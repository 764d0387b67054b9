import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@components/common/Row';
import { Text } from '@components/common/Text';
import type { TextMatch } from '@domain/compare/search/boardSearch';
import { snippetOf } from '@domain/compare/search/snippet';
import { useAppNavigation } from '@hooks/useAppNavigation';
import { themedStyles } from '@theme/ThemeProvider';
import { GrowingGroup } from './GrowingGroup';

export type TextMatchCardProps = { match: TextMatch; typed: string };

/** A paper's matching pages, each with its first hit in context. */
export function TextMatchCard({
  match: { paper, pages, hits },
  typed,
}: TextMatchCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <GrowingGroup
      items={hits.filter((hit, index) => hit.page !== hits[index - 1]?.page)}
      first={3}
      head={
        <Row
          icon={FileText}
          title={paper.title}
          detail={t('compare.search.matches', { count: hits.length })}
        />
      }
    >
      {hit => {
        const { lead, found, trail } = snippetOf(pages[hit.page - 1], hit);
        return (
          <Row
            key={hit.page}
            compact
            title={t('compare.pages', { count: 1, pages: hit.page })}
            onPress={() =>
              navigation.push('Viewer', {
                documentId: paper.id,
                versionId: paper.currentVersionId,
                page: hit.page,
                find: typed,
              })
            }
          >
            <Text variant="detail" color="secondary">
              {lead}
              <Text variant="detailStrong" color="onGold" style={styles.found}>
                {found}
              </Text>
              {trail}
            </Text>
          </Row>
        );
      }}
    </GrowingGroup>
  );
}

const useStyles = themedStyles(colors => ({
  found: { backgroundColor: colors.goldSoft },
}));
