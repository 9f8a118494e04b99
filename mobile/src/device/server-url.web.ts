/** The server serves the web build itself; only Expo's development server is elsewhere. */
export const SERVER_URL = __DEV__ ? (process.env.EXPO_PUBLIC_API_URL ?? "http://127.0.0.1:4000") : location.origin;
