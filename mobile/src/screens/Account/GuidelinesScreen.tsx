import { CommunityPageView } from "./CommunityPageView";

export default function GuidelinesScreen() {
  return <CommunityPageView page="guidelines" />;
}
