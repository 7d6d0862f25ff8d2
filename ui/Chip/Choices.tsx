import { memo, type ComponentProps } from 'react';
import styled from 'styled-components/native';
import useLatestCallback from 'use-latest-callback';
import type { IconName } from '../Icon';
import type { Hue } from '../theme';
import { Choice } from '.';

/** Pills that wrap. Their touch targets give the rows their gap. */
export const Pills = styled.View<{ $even?: boolean }>`
  flex-direction: row;
  flex-wrap: wrap;
  flex-shrink: 1;
  column-gap: ${({ $even }) => ($even ? 0 : 6)}px;
`;

interface ChoicesProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName; colour?: string }[];
  /** Undefined chooses none. */
  value: Value | undefined;
  onChange(value: Value): void;
  hue?: Hue;
  disabled?: boolean;
  columns?: number;
}

type RadioProps = Omit<ComponentProps<typeof Choice>, 'onPress'> & { index: number; onChoose(index: number): void };

/** Memoised, since a form renders for each keystroke. */
const Radio = memo(function Radio({ index, onChoose, ...props }: RadioProps) {
  return <Choice role="radio" onPress={() => onChoose(index)} {...props} />;
});

/** Pills of which one is chosen. */
export function Choices<Value>({ label, options, value, onChange, ...props }: ChoicesProps<Value>) {
  const choose = useLatestCallback((index: number) => onChange(options[index]!.value));
  return (
    <Pills role="radiogroup" aria-label={label} $even={props.columns !== undefined}>
      {options.map(({ value: own, ...option }, index) => (
        <Radio key={option.label} index={index} chosen={own === value} onChoose={choose} {...option} {...props} />
      ))}
    </Pills>
  );
}
