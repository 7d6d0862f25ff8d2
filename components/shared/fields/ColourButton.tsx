import { StyleSheet } from 'react-native';
import { PALETTE } from '@/core/model/colours';
import { useMessages } from '@/i18n';
import { fieldMessages } from '@/i18n/messages/fields';
import { Choice, Dot } from '@/ui/Chip';
import { Pills } from '@/ui/Chip/Choices';
import { anchorOf, Menu, type Anchor } from '@/ui/Menu';
import { present, useOverlay } from '@/ui/Overlay';
import { ROUND_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

type ColourName = keyof typeof PALETTE;
const NAMES = Object.keys(PALETTE) as ColourName[];

export const colourName = (hex: string): ColourName | undefined => NAMES.find((name) => PALETTE[name] === hex);

interface ColourMenuProps {
  anchor: Anchor;
  value: string | null;
  onPick(hex: string): void;
  /** Offers to drop the colour, so that it follows the status. */
  onReset?(): void;
}

export function ColourMenu({ anchor, value, onPick, onReset }: ColourMenuProps) {
  const t = useMessages(fieldMessages);
  const { close } = useOverlay();
  const closing = (act: () => void) => () => {
    close();
    act();
  };
  return (
    <Menu anchor={anchor} label={t.colour} role="dialog" width={290}>
      <Pills role="radiogroup" aria-label={t.colour} style={styles.swatches}>
        {onReset && <Choice role="radio" label={t.statusColour} chosen={value === null} onPress={closing(onReset)} />}
        {NAMES.map((name) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t.colours[name]}
            aria-checked={PALETTE[name] === value}
            step={PALETTE[name] === value ? 5 : undefined}
            onPress={closing(() => onPick(PALETTE[name]))}
            style={styles.target}
          >
            <Dot colour={PALETTE[name]} size={28} />
          </Touchable>
        ))}
      </Pills>
    </Menu>
  );
}

export function ColourButton({ label, value, onPick }: { label: string; value: string; onPick(hex: string): void }) {
  return (
    <Touchable
      aria-label={label}
      onPress={(event) => present(<ColourMenu anchor={anchorOf(event)} value={value} onPick={onPick} />)}
      style={styles.target}
    >
      <Dot colour={value} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  swatches: { padding: 5, columnGap: 0 },
  target: ROUND_TARGET,
});
