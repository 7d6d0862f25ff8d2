import styled from 'styled-components/native';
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

/** Pills of which one is chosen. */
export function Choices<Value>({ label, options, value, onChange, ...props }: ChoicesProps<Value>) {
  return (
    <Pills role="radiogroup" aria-label={label} $even={props.columns !== undefined}>
      {options.map(({ value: own, ...option }) => (
        <Choice
          key={option.label}
          role="radio"
          chosen={own === value}
          onPress={() => onChange(own)}
          {...option}
          {...props}
        />
      ))}
    </Pills>
  );
}
