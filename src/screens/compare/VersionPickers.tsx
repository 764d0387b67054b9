import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tappable } from '@components/buttons/Tappable';
import { Band } from '@components/common/Band';
import { Icon } from '@components/common/Icon';
import { Inline, Stack } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { useFieldStyles } from '@components/inputs/FieldFrame';
import { OptionSheet } from '@components/modals/OptionSheet';
import {
  onBothSides,
  SIDES,
  type Both,
  type Side,
} from '@domain/compare/spans';
import type { Version } from '@domain/documents/records';
import { formatInstant } from '@domain/time';
import { dotted } from '@utils/dotted';

export type VersionPickersProps = {
  /** Newest first. */
  versions: Version[];
  pair: Both<Version>;
  onChange(ids: Both<string>): void;
};

export function VersionPickers({
  versions,
  pair,
  onChange,
}: VersionPickersProps): ReactElement {
  const { t } = useTranslation();
  const frame = useFieldStyles();
  const [choosing, setChoosing] = useState<Side | null>(null);
  const choices = { before: versions.slice(1), after: versions.slice(0, -1) };
  const days = onBothSides(side =>
    formatInstant(pair[side].uploadedAt, 'date'),
  );
  const dateOf = (side: Side): string =>
    days.before === days.after
      ? formatInstant(pair[side].uploadedAt, 'dateTime')
      : days[side];
  const nameOf = ({ version, withdrawn }: Version): string =>
    t(withdrawn ? 'compare.withdrawnVersion' : 'common.version', { version });

  /** A choice that passes the other side takes its own neighbour there. */
  function choose(side: Side, index: number): void {
    const chosen = { ...pair, [side]: choices[side][index] };
    const isInOrder = chosen.before.version < chosen.after.version;
    onChange(
      onBothSides(each => (isInOrder ? chosen[each] : choices[each][index]).id),
    );
  }

  return (
    <Band>
      <Inline align="stretch">
        {SIDES.map(side => (
          <Tappable
            key={side}
            aria-label={t('common.labelled', {
              label: t(`compare.choose.${side}`),
              value: dotted(nameOf(pair[side]), dateOf(side)),
            })}
            onPress={() => setChoosing(side)}
            style={[frame.box, frame.choice, styles.picker]}
          >
            <Inline gap="xs">
              <Stack grow gap="none">
                <Text variant="title" maxFontSizeMultiplier={1.4}>
                  {nameOf(pair[side])}
                </Text>
                <Text
                  variant="caption"
                  color="secondary"
                  maxFontSizeMultiplier={1.4}
                >
                  {dateOf(side)}
                </Text>
              </Stack>
              <Icon glyph={ChevronDown} size={18} color="secondary" />
            </Inline>
          </Tappable>
        ))}
      </Inline>
      {choosing && (
        <OptionSheet
          title={t(`compare.choose.${choosing}`)}
          options={choices[choosing].map((version, index) => ({
            value: index,
            label: nameOf(version),
            detail: formatInstant(version.uploadedAt, 'dateTime'),
          }))}
          chosen={[choices[choosing].indexOf(pair[choosing])]}
          onPress={index => choose(choosing, index)}
          onClose={() => setChoosing(null)}
        />
      )}
    </Band>
  );
}

const styles = StyleSheet.create({ picker: { flex: 1 } });
