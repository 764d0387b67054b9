import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@components/common/Text';
import type { Annotation } from '@domain/reader/records';
import { markColors } from '@theme/marks';
import { space } from '@theme/spacing';

export type QuotationProps = { annotation: Annotation; lines?: number };

/** The words that an annotation marks. */
export function Quotation({
  annotation: { quote, color },
  lines,
}: QuotationProps): ReactElement | null {
  return quote ? (
    <View style={[styles.rule, { borderLeftColor: markColors[color].marker }]}>
      <Text variant="detail" color="secondary" numberOfLines={lines}>
        {quote}
      </Text>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  rule: { borderLeftWidth: 3, paddingLeft: space.sm },
});
