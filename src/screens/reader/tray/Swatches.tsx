import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '@components/buttons/Tappable';
import { Icon } from '@components/common/Icon';
import { Inline } from '@components/common/Layout';
import type { MarkColor } from '@domain/reader/records';
import { markColors } from '@theme/marks';
import { corners } from '@theme/radius';
import { themedStyles } from '@theme/ThemeProvider';

export type SwatchesProps = {
  look: 'marker' | 'ink';
  colors: MarkColor[];
  value: MarkColor | null;
  onChange(color: MarkColor): void;
};

export function Swatches({
  look,
  colors,
  value,
  onChange,
}: SwatchesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Inline gap="none" role="radiogroup" aria-label={t('reader.tools.color')}>
      {colors.map(color => (
        <Tappable
          key={color}
          role="radio"
          aria-label={t(`reader.colors.${color}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
        >
          <View
            style={[
              styles.swatch,
              { backgroundColor: markColors[color][look] },
            ]}
          >
            {color === value && (
              <Icon
                glyph={Check}
                size={16}
                color={look === 'ink' ? 'white' : 'navy'}
              />
            )}
          </View>
        </Tappable>
      ))}
    </Inline>
  );
}

const useStyles = themedStyles(colors => ({
  swatch: {
    width: 28,
    height: 28,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
    borderWidth: 1.5,
    borderColor: colors.onNavyMuted,
  },
}));
