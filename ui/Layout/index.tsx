import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Text } from '../Text';

export const Row = styled.View<{ $gap?: number; $wrap?: boolean }>`
  flex-direction: row;
  align-items: center;
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
  gap: ${({ $gap = 10 }) => $gap}px;
`;

export const Column = styled.View<{ $gap?: number }>`
  gap: ${({ $gap = 10 }) => $gap}px;
`;

/** Takes the room that its siblings leave. */
export const Fill = styled.View`
  flex: 1;
  min-width: 0px;
`;

/** An outlined group of rows or figures. */
export const Card = styled.View`
  padding: 15px;
  gap: 10px;
  border-radius: 20px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.accent[5]};
  background-color: ${({ theme }) => theme.accent[2]};
`;

/** A card for rows that bring their own height. */
export const RowGroup = styled(Card)`
  padding: 6px 15px;
  gap: 4px;
`;

/** A centred column of readable width. */
export const Page = styled.View<{ $width?: number }>`
  width: 100%;
  max-width: ${({ $width = 720 }) => $width}px;
  align-self: center;
  padding: 10px 15px 30px;
  gap: 20px;
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.accent[5]};
`;

/** `tight` is for content that brings its own margin, as pills do. */
export function Section({ title, tight, children }: { title: string; tight?: boolean; children: ReactNode }) {
  return (
    <Column $gap={tight ? 2 : 8}>
      <Text variant="label" tone="accent" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}
