import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

// By default NetInfo polls a Google URL on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export async function isOffline(): Promise<boolean> {
  // fetch() returns cached state, and iOS reports the type "unknown" as disconnected.
  const state = await NetInfo.refresh();
  return state.type !== NetInfoStateType.unknown && !state.isConnected;
}
