import { ScrollView, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { useAlert } from '@/platform/announce';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Fill, Row } from '../Layout';
import { Text } from '../Text';
import { useTheme } from '../theme';

const Box = styled.View`
  margin: 4px 10px;
  padding: 6px 8px 6px 14px;
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  row-gap: 4px;
  column-gap: 10px;
  border-radius: 20px;
  background-color: ${({ theme }) => theme.danger[3]};
`;

const TEXT = { minWidth: 150 };
/** Of the window's height. A longer text scrolls, so that the buttons and the screen below stay within reach. */
const MOST_TEXT_SHARE = 0.25;
const BUTTONS = { maxWidth: '100%', justifyContent: 'flex-end' } as const;

interface BannerProps {
  text: string;
  action: string;
  onPress(): void;
  /** Where the action is an offer, the way to decline it. */
  decline?: { label: string; onPress(): void };
}

/** An error that stays on screen until it is resolved. */
export function Banner({ text, action, onPress, decline }: BannerProps) {
  const { danger } = useTheme();
  const maxHeight = useWindowDimensions().height * MOST_TEXT_SHARE;
  useAlert(text);
  return (
    <Box role="alert">
      <Icon name="warning" colour={danger[11]} />
      <Fill style={TEXT}>
        <ScrollView style={{ maxHeight }} alwaysBounceVertical={false}>
          <Text variant="secondary" style={{ color: danger[12] }}>
            {text}
          </Text>
        </ScrollView>
      </Fill>
      <Row $gap={4} $wrap style={BUTTONS}>
        {decline && <Button hue="danger" variant="text" {...decline} />}
        <Button hue="danger" variant="outlined" label={action} onPress={onPress} />
      </Row>
    </Box>
  );
}
