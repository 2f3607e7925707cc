import { type PropsWithChildren, useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { currentRouteKey, navigationRef } from '@/navigation/navigationRef';
import { useSheetStore } from '@/store/sheet.store';
import { DismissSheet } from './Sheet';

function dismissWithTheirScreens() {
  const stopListening = navigationRef.addListener('state', () => {
    for (const sheet of useSheetStore.getState().sheets) {
      if (sheet.routeKey && sheet.routeKey !== currentRouteKey()) sheet.dismiss();
    }
  });
  return () => {
    stopListening();
    for (const sheet of useSheetStore.getState().sheets) sheet.dismiss();
  };
}

/** Draws the open sheets over its children. Only the topmost layer is read by a screen reader. */
export function SheetHost({ children }: PropsWithChildren) {
  const sheets = useSheetStore((state) => state.sheets);
  const top = sheets.at(-1);

  useEffect(() => dismissWithTheirScreens(), []);
  useEffect(() => {
    if (!top || Platform.OS !== 'android') return;
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      top.dismiss();
      return true;
    });
    return () => backButton.remove();
  }, [top]);

  return (
    <View style={styles.fill}>
      <View aria-hidden={top !== undefined} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <View
          key={sheet.id}
          aria-hidden={sheet !== top}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <DismissSheet value={sheet.dismiss}>{sheet.content}</DismissSheet>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
