import 'intl-pluralrules';
import '@/global.css';
import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { startReconnectMonitor } from '@/api/core/reconnect';
import { setServices, type Services } from '@/api/core/services';
import { toLocale } from '@/domain/core/locale';
import { i18n } from '@/locales/i18n';
import { startConnectivityMonitor, startForegroundMonitor } from '@/utility/connectivity';
import { startCrashReports } from '@/utility/crashReports';
import { App } from './App';
import { StartupErrorScreen } from './StartupErrorScreen';

/** Starts the app with the services of an entry point. */
export function registerApp(createServices: () => Services): void {
  startCrashReports();
  void i18n.changeLanguage(toLocale(getLocales()[0].languageCode));
  try {
    setServices(createServices());
  } catch (error) {
    registerRootComponent(() => <StartupErrorScreen error={error} />);
    return;
  }
  startConnectivityMonitor();
  startReconnectMonitor();
  startForegroundMonitor();
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}
