import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { ToastHost } from '../components/ToastHost';
import { useAppSelector } from '../hooks/useStore';
import { LoadFailureScreen } from '../screens/launch/LoadFailureScreen';
import { useColors } from '../theme/ThemeContext';
import { SheetHost } from './SheetHost';
import { TabNavigator } from './TabNavigator';

/** Shows the tabs once storage has loaded. Until then it continues the launch screen's background. */
export function RootView() {
  const status = useAppSelector(state => state.storage.status);
  return (
    <View style={[styles.fill, { backgroundColor: useColors().background }]}>
      {status === 'ready' && (
        <ScreenErrorBoundary>
          <BottomSheetModalProvider>
            <TabsUnderSheet />
            <SheetHost />
          </BottomSheetModalProvider>
          <ToastHost />
        </ScreenErrorBoundary>
      )}
      {status !== 'ready' && status !== 'loading' && (
        <LoadFailureScreen failure={status} />
      )}
    </View>
  );
}

const tabNavigator = <TabNavigator />;

/** Hides the tabs from VoiceOver while a sheet covers them. */
function TabsUnderSheet() {
  const isSheetOpen = useAppSelector(state => state.ui.sheet !== null);
  return (
    <View aria-hidden={isSheetOpen} style={styles.fill}>
      {tabNavigator}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
