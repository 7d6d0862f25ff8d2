import { Box } from '@/platform/Box';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { shieldLastTap } from '../Overlay/TapShield';
import { Text } from '../Text';
import { OVERLAY_SHADOW, themedStyles, useTheme } from '../theme';
import { dismissToast, type ToastOptions } from '.';

export function ToastCard({ text, detail, error, actions = [] }: ToastOptions) {
  const { danger } = useTheme();
  const styles = useStyles();
  const ink = error && styles.errorInk;
  return (
    <Box testID="toast" baseStyle={[styles.card, error && styles.error]}>
      {error && <Icon name="error" colour={danger[11]} />}
      <Box baseStyle={styles.text}>
        <Text variant="medium" numberOfLines={error ? undefined : 4} style={ink}>
          {text}
        </Text>
        {detail ? (
          <Text variant="secondary" style={ink}>
            {detail}
          </Text>
        ) : null}
      </Box>
      {actions.map(({ label, onPress }) => (
        <Button
          key={label}
          label={label}
          variant="outlined"
          hue={error ? 'danger' : 'accent'}
          onPress={() => {
            shieldLastTap();
            dismissToast();
            onPress();
          }}
        />
      ))}
    </Box>
  );
}

const useStyles = themedStyles(({ accent, danger }) => ({
  card: {
    minHeight: 54,
    paddingLeft: 16,
    paddingRight: 6,
    paddingVertical: 3,
    borderWidth: 2,
    borderRadius: 27,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    boxShadow: OVERLAY_SHADOW,
    backgroundColor: accent[4],
    borderColor: accent[6],
  },
  error: { backgroundColor: danger[4], borderColor: danger[6] },
  errorInk: { color: danger[12] },
  text: { flexGrow: 1, flexBasis: 130, paddingVertical: 5 },
}));
