import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useMessages } from '@/i18n';
import { shellMessages } from '@/i18n/messages/shell';
import { Button } from '@/ui/Button';
import { present } from '@/ui/Overlay';
import { ScrollArea } from '@/ui/ScrollArea';
import { useTheme } from '@/ui/theme';
import { Logo } from '@/components/shared/layout/Logo';
import { PreferencesSheet } from '@/components/shared/layout/PreferencesSheet';
import { SignInArt } from './SignInArt';
import { SignInForm } from './SignInForm';

const SPLIT_FROM = 900;

/** The form, with a picture beside it where there is room. */
export function SignIn() {
  const t = useMessages(shellMessages);
  const { accent } = useTheme();
  const split = useWindowDimensions().width >= SPLIT_FROM;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: accent[1] }]}>
      <SafeAreaView role="main" style={styles.halves}>
        {split && (
          <View style={[styles.art, { backgroundColor: accent[3] }]}>
            <SignInArt />
          </View>
        )}
        <ScrollArea style={styles.fill} contentContainerStyle={styles.room}>
          <View style={styles.column}>
            <View style={styles.centred}>
              <Logo size={60} />
            </View>
            <SignInForm />
            <Button
              variant="text"
              icon="language"
              label={t.language}
              onPress={() => present(<PreferencesSheet />)}
              style={styles.centred}
            />
          </View>
        </ScrollArea>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  halves: { flex: 1, flexDirection: 'row' },
  art: { flex: 1, margin: 10, padding: 50, borderRadius: 20 },
  room: { flexGrow: 1, padding: 20, alignItems: 'center', justifyContent: 'center' },
  column: { width: '100%', maxWidth: 400, gap: 12 },
  centred: { alignSelf: 'center' },
});
