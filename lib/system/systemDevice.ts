import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Linking, Platform } from 'react-native';
import type { System } from './system';

const isAndroid = Platform.OS === 'android';

const ANDROID_12 = 31;

const SUBSCRIPTIONS_PAGE = isAndroid
  ? 'https://play.google.com/store/account/subscriptions'
  : 'https://apps.apple.com/account/subscriptions';

export const deviceSystem: System = {
  appVersion: Constants.expoConfig?.version ?? '',
  vibrate: () => impactAsync(ImpactFeedbackStyle.Light),
  restart: () => reloadAppAsync(),
  openSettings: () => Linking.openSettings(),
  openAlarmSettings:
    isAndroid && Number(Platform.Version) >= ANDROID_12
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
  openSubscriptions: () => Linking.openURL(SUBSCRIPTIONS_PAGE),
};
