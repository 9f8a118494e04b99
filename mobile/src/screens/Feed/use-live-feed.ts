import type { Post } from "@hub/contract/feed";
import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { reloadFirstPage, usePosts } from "../../api/feed.api";
import { useMe } from "../../api/members.api";
import { useLiveEvent } from "../../live/events";

/** Scrolled further than this, the member is reading. */
const TOP_ZONE = 24;

/** How many posts have come above those that the member was reading. */
function countAbove(posts: Post[], reading: Set<string>): number {
  return Math.max(
    0,
    posts.findIndex(({ id }) => reading.has(id)),
  );
}

/** The feed's posts. At the top new ones come in by themselves; further down they wait, so that nothing moves. */
export function useLiveFeed() {
  const pages = usePosts();
  const myId = useMe().data?.id;
  const focused = useIsFocused();
  const [reading, setReading] = useState<Set<string> | null>(null);
  const [announced, setAnnounced] = useState(false);
  const [listKey, setListKey] = useState(0);
  const heldBack = pages.items && reading ? countAbove(pages.items, reading) : 0;

  function release() {
    setReading(null);
    setAnnounced(false);
    if (announced) reloadFirstPage();
  }

  function showNewest() {
    release();
    setListKey((key) => key + 1);
  }

  useLiveEvent("post.created", ({ authorId }) => {
    // Out of sight the feed is left alone, as it is fetched again on coming back.
    if (!focused) return void (authorId === myId && showNewest());
    if (reading) setAnnounced(true);
    else reloadFirstPage();
  });

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const atTop = nativeEvent.contentOffset.y <= TOP_ZONE;
    if (atTop && reading) release();
    else if (!atTop && !reading) setReading(new Set(pages.items?.map(({ id }) => id)));
  }

  return {
    pages: { ...pages, items: heldBack > 0 ? pages.items?.slice(heldBack) : pages.items },
    /** A new key starts the list from its top. */
    listKey,
    hasNewPosts: announced || heldBack > 0,
    showNewest,
    onScroll,
  };
}
