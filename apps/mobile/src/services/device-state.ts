import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

function noteNetwork({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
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
  return () => {
    network.remove();
    app.remove();
  };
}
