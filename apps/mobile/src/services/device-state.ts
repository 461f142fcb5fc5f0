import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import { AppState } from 'react-native';
import { onTick } from './ticks';

/** Android reports a kind of network that it cannot name as not connected. */
function noteNetwork({ isConnected, type }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false || type === NetworkStateType.UNKNOWN);
}

/** Where the state cannot be read, calls are tried. */
function readNetwork(): void {
  getNetworkStateAsync().then(noteNetwork, () => onlineManager.setOnline(true));
}

/** Tells queries when the phone is online and the app in front. Returns the way to stop. */
export function followDeviceState(): () => void {
  readNetwork();
  const network = addNetworkStateListener(noteNetwork);
  const app = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // A suspended app hears of no changes.
    if (state === 'active') readNetwork();
  });
  // iOS reports a reading that timed out as offline, and no change would follow to correct it.
  const stopChecking = onTick(() => onlineManager.isOnline() || readNetwork());
  return () => {
    stopChecking();
    network.remove();
    app.remove();
  };
}
