import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { sizes } from '@theme/metrics';
import { corners } from '@theme/radius';
import { themedStyles } from '@theme/ThemeProvider';
import { Text } from './Text';

export type AvatarProps = {
  name: string;
  photoUri?: string | null;
  size?: number;
  ringed?: boolean;
};

function initialsOf(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0]);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export function Avatar({
  name,
  photoUri,
  size = sizes.tile,
  ringed,
}: AvatarProps): ReactElement {
  const styles = useStyles();
  const fontSize = Math.max(12, size * 0.34);
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        ringed && styles.ring,
        { width: size, height: size },
      ]}
    >
      <Text
        variant="title"
        color="onNavy"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {initialsOf(name)}
      </Text>
      {photoUri ? (
        <Image source={{ uri: photoUri }} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
    overflow: 'hidden',
    backgroundColor: colors.navyMid,
  },
  ring: { borderWidth: 2, borderColor: colors.gold },
}));
