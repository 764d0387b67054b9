import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Glyph } from '@components/common/Icon';
import { corners } from '@theme/radius';
import { elevation } from '@theme/shadows';
import { space } from '@theme/spacing';
import { Button } from './Button';

/** Room that scrolling content leaves at its end, so that this button covers nothing. */
export const ADD_BUTTON_CLEARANCE = 96;

export type AddButtonProps = { label: string; onPress(): void; icon?: Glyph };

/** Floats at the bottom right of its parent. */
export function AddButton({
  icon = Plus,
  ...button
}: AddButtonProps): ReactElement {
  return (
    <View style={styles.float}>
      <Button icon={icon} {...button} />
    </View>
  );
}

const styles = StyleSheet.create({
  float: {
    position: 'absolute',
    right: space.page,
    bottom: space.page,
    maxWidth: '90%',
    borderRadius: corners.button,
    boxShadow: elevation.floating,
  },
});
