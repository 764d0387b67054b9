import type { ReactElement } from 'react';
import { Tappable } from '@components/buttons/Tappable';
import type { Glyph } from '@components/common/Icon';
import { IconTile } from '@components/common/IconTile';
import { Inline, Stack } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { Sheet } from './Sheet';

export type MenuItem = {
  label: string;
  icon: Glyph;
  onPress(): void;
  destructive?: boolean;
};

export type MenuSheetProps = {
  title: string;
  items: (MenuItem | false | null | undefined)[];
  onClose(): void;
};

export function MenuSheet({
  title,
  items,
  onClose,
}: MenuSheetProps): ReactElement {
  function choose(item: MenuItem): void {
    onClose();
    item.onPress();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Stack gap="sm">
        {items.map(
          item =>
            item && (
              <Tappable key={item.label} onPress={() => choose(item)}>
                <Inline gap="md">
                  <IconTile
                    icon={item.icon}
                    tone={item.destructive ? 'red' : 'navy'}
                    size={38}
                  />
                  <Text
                    variant="strong"
                    color={item.destructive ? 'redText' : 'text'}
                  >
                    {item.label}
                  </Text>
                </Inline>
              </Tappable>
            ),
        )}
      </Stack>
    </Sheet>
  );
}
