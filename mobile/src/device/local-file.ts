/** A file on this device, ready to upload. */
export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}
