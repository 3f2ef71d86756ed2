import { getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { action, observable } from 'mobx';
import { AppState, type AppStateStatus } from 'react-native';

import type { DeviceState } from './SystemServices';

/** iOS reports `inactive` while a permission prompt or Control Center covers the app. */
function isForegroundStatus(status: string | null | undefined): boolean {
  return status === 'active' || status === 'inactive';
}

export function createDeviceState(): DeviceState {
  const state = observable({
    isForeground: isForegroundStatus(AppState.currentState),
    isOnline: false,
    locale: getLocales()[0].languageTag,
  });

  const updateAppState = action((status: AppStateStatus) => {
    state.isForeground = isForegroundStatus(status);
    state.locale = getLocales()[0].languageTag;
  });
  const updateNetworkState = action((network: NetworkState) => {
    state.isOnline = network.isInternetReachable ?? false;
  });

  AppState.addEventListener('change', updateAppState);
  addNetworkStateListener(updateNetworkState);
  void getNetworkStateAsync().then(updateNetworkState);
  return state;
}
