import { useEffect, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useServices } from '../hooks/useServices';
import { useAppSelector } from '../hooks/useStore';
import { selectDeviceSettings } from '../store/settings/settingsSelectors';
import { COLORS } from '../theme/colors';
import { ColorsContext } from '../theme/ThemeContext';

export function ThemeProvider({ children }: PropsWithChildren) {
  const { setSystemTheme } = useServices();
  const preference = useAppSelector(state => selectDeviceSettings(state).theme);
  const systemScheme = useColorScheme();
  const isDark =
    (preference === 'system' ? systemScheme : preference) === 'dark';

  useEffect(() => setSystemTheme(preference), [preference, setSystemTheme]);

  return (
    <ColorsContext value={isDark ? COLORS.dark : COLORS.light}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ColorsContext>
  );
}
