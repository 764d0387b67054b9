import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ADD_BUTTON_CLEARANCE } from '@components/buttons/AddButton';
import { Column } from './Layout';

export type ScrollerProps = { children: ReactNode; underAddButton?: boolean };

/** A page's scrolling column of cards and sections. */
export function Scroller({
  children,
  underAddButton,
}: ScrollerProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={underAddButton && styles.clear}
    >
      <Column>{children}</Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  clear: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
