import type { PropsWithChildren } from 'react';
import { StyleSheet, View, useColorScheme, useWindowDimensions } from 'react-native';

const WIDEST_PHONE = 500;

/** On a desktop, holds the app to the size of a phone. */
export function PhoneFrame({ children }: PropsWithChildren) {
  const isDesktop = useWindowDimensions().width > WIDEST_PHONE;
  const backgroundColor = useColorScheme() === 'dark' ? '#1B2926' : '#DDE3E0';
  return (
    <View style={[styles.fill, isDesktop && [styles.desk, { backgroundColor }]]}>
      <View role="main" style={[styles.fill, isDesktop && styles.phone]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  desk: { alignItems: 'center', justifyContent: 'center', padding: 16 },
  phone: {
    width: 390,
    maxHeight: 844,
    borderRadius: 28,
    boxShadow: '0 16px 48px rgba(0, 0, 0, 0.2)',
  },
});
