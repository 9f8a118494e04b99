/** The browser's QR reader loads its code from another site, so on the web a code is typed. */
export const ScanButton = () => null;
