import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@components/common/Text';
import type { TextFragment } from '@domain/compare/excerpts';
import { isRightToLeft } from '@domain/compare/text/scripts';
import { themedStyles } from '@theme/ThemeProvider';

export type MarkedTextProps = { fragments: TextFragment[] };

/** Additions are green and underlined, removals struck through; screen readers are told in words. */
export function MarkedText({
  fragments,
}: MarkedTextProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (fragments.length === 0) return null;

  const spoken = fragments.map(({ text, gap, look }) =>
    look === 'added' || look === 'removed'
      ? t(`compare.spoken.${look}`, { text })
      : text + gap,
  );
  const rightToLeft = isRightToLeft(fragments.map(({ text }) => text).join(''));
  return (
    <Text
      role="group"
      aria-label={spoken.join('')}
      style={rightToLeft && styles.rightToLeft}
    >
      {fragments.map(({ text, gap, look }, index) => (
        <Fragment key={index}>
          {look === 'same' ? (
            text
          ) : (
            <Text
              variant={look === 'added' ? 'strong' : 'body'}
              style={styles[look]}
              testID={look}
            >
              {text}
            </Text>
          )}
          {index < fragments.length - 1 && gap}
        </Fragment>
      ))}
    </Text>
  );
}

const useStyles = themedStyles(colors => ({
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  added: {
    color: colors.greenText,
    backgroundColor: colors.greenTint,
    textDecorationLine: 'underline',
  },
  removed: {
    color: colors.redText,
    backgroundColor: colors.redTint,
    textDecorationLine: 'line-through',
  },
  moved: { backgroundColor: colors.goldTint },
}));
