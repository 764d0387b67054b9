import type { ComponentRef, ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { sizes } from '@theme/metrics';
import { space, type Space } from '@theme/spacing';

export type LayoutProps = ViewProps & {
  gap?: Space;
  padding?: Space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  align?: 'flex-start' | 'center' | 'flex-end' | 'stretch';
  justify?: 'center' | 'space-between' | 'flex-end';
  wrap?: boolean;
  ref?: Ref<ComponentRef<typeof View>>;
};

/** Children from top to bottom. */
export function Stack({
  gap = 'md',
  padding = 'none',
  grow,
  align,
  justify,
  wrap,
  style,
  ...rest
}: LayoutProps): ReactElement {
  const arrangement = {
    gap: space[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return (
    <View
      {...rest}
      style={[
        arrangement,
        paddings[padding],
        grow && styles.grow,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

/** Children side by side. */
export function Inline({
  gap = 'sm',
  align = 'center',
  style,
  ...rest
}: LayoutProps): ReactElement {
  return (
    <Stack {...rest} gap={gap} align={align} style={[styles.inline, style]} />
  );
}

/** The page's padded column, which stays readable on a tablet. */
export function Column({
  padding = 'page',
  style,
  ...rest
}: LayoutProps): ReactElement {
  return <Stack {...rest} padding={padding} style={[styles.column, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  inline: { flexDirection: 'row' },
  column: { width: '100%', maxWidth: sizes.content, alignSelf: 'center' },
});

const paddings = StyleSheet.create(
  Object.fromEntries(
    Object.entries(space).map(([name, padding]) => [name, { padding }]),
  ),
);
