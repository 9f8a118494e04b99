import { CommunityPageView } from "./CommunityPageView";

export default function ContactScreen() {
  return <CommunityPageView page="contact" />;
}
