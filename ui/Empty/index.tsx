import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { SCROLLS_VERTICALLY } from '@/platform/pointer';
import { Icon, type IconName } from '../Icon';
import { Column } from '../Layout';
import { Text } from '../Text';

const Box = styled.View`
  width: 100%;
  max-width: 400px;
  padding: 25px;
  gap: 10px;
  border-radius: 25px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.accent[4]};
  background-color: ${({ theme }) => theme.accent[2]};
`;

interface EmptyProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to show, or that failed. */
export function Empty({ icon, title, hint, children }: EmptyProps) {
  return (
    <ScrollView style={SCROLLS_VERTICALLY} contentContainerStyle={styles.room} keyboardShouldPersistTaps="handled">
      <Box>
        <Icon name={icon} size={40} />
        <Text variant="title" tone="accent" role="heading" aria-level={2}>
          {title}
        </Text>
        {hint && <Text>{hint}</Text>}
        {children && (
          <Column $gap={6} style={styles.actions}>
            {children}
          </Column>
        )}
      </Box>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, padding: 20, alignItems: 'center', justifyContent: 'center' },
  actions: { marginTop: 8 },
});
