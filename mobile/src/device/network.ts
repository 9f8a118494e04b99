import NetInfo from "@react-native-community/netinfo";

// Only our own server's answers tell whether it can be reached, so no other host is probed.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchNetwork = (onChange: (online: boolean) => void) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
