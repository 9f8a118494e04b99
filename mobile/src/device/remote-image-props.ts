export interface RemoteImageProps {
  uri: string;
  label: string;
  fit: "contain" | "cover";
}
