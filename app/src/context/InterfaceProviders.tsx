import '@/i18n';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from '@/components/ui/DialogHost';
import { paperIcon } from '@/components/ui/paperIcon';
import { ToastHost } from '@/components/ui/ToastHost';
import { ActiveTheme } from '@/theme';
import { darkTheme, lightTheme } from '@/theme/palettes';
import { toPaperTheme } from '@/theme/paper';

const PAPER_SETTINGS = { icon: paperIcon };

/** What any screen needs to be drawn: theme, gestures, insets, the keyboard, dialogs and toasts. */
export function InterfaceProviders({ children }: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider style={{ backgroundColor: theme.colors.page }}>
        <KeyboardProvider>
          <ActiveTheme value={theme}>
            <StatusBar style="auto" />
            <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
              {children}
              <DialogHost />
            </PaperProvider>
            <ToastHost />
          </ActiveTheme>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
