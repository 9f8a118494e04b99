import { CommunityPageView } from "./CommunityPageView";

export default function PrivacyScreen() {
  return <CommunityPageView page="privacy" />;
}
