import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type PropsWithChildren, useMemo } from 'react';
import { SheetHost } from '@/components/sheets/SheetHost';
import { useTheme } from '@/theme';
import { navigationRef } from './navigationRef';

export function NavigationRoot({ children }: PropsWithChildren) {
  const { dark, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: colors.tint,
        background: colors.page,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.dangerStrong,
      },
    }),
    [dark, colors],
  );
  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <SheetHost>{children}</SheetHost>
    </NavigationContainer>
  );
}
