import type { LinkingOptions } from '@react-navigation/native';
import { mapValues } from 'es-toolkit/object';
import { createURL } from 'expo-linking';
import type { RootParams } from './params';
import { screens } from './screens';
import { tabs } from './tabs';

export const linking: LinkingOptions<RootParams> = {
  prefixes: [createURL('/')],
  config: {
    // A screen opened by link has the tabs below it, so that Back always leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: mapValues(tabs, (tab) => tab.path) },
      ...mapValues(screens, (screen) => screen.path),
    },
  },
};
