import { commentEndpoints, postEndpoints, type Post, type PostLikes } from "@hub/contract/feed";
import type { Page } from "@hub/contract/paging";
import type { InfiniteData } from "@tanstack/react-query";
import { queryKeyOf, usePages, useRead, useWrite } from "./hooks";
import { queryClient } from "./query-client";

type FeedPages = InfiniteData<Page<Post>>;

const feedKey = queryKeyOf(postEndpoints.list, {}, "pages");
const postKey = (id: string) => queryKeyOf(postEndpoints.read, { params: { id } });

export const usePosts = () => usePages(postEndpoints.list, {}, { saved: true });
export const usePost = (id: string) => useRead(postEndpoints.read, { params: { id } }, { saved: true });
export const useCreatePost = () => useWrite(postEndpoints.create, { refreshes: ["/posts", "/me"] });
export const useDeletePost = () => useWrite(postEndpoints.delete, { refreshes: ["/posts"] });

export const useComments = (id: string) => usePages(commentEndpoints.list, { params: { id } }, { saved: true });
export const useAddComment = (postId: string) =>
  useWrite(commentEndpoints.create, { refreshes: [`/posts/${postId}`, "/me"] });
export const useDeleteComment = (postId: string) =>
  useWrite(commentEndpoints.delete, { refreshes: [`/posts/${postId}`] });

/** Lets go of the older pages, and fetches the newest again. */
export function reloadFirstPage(): void {
  queryClient.setQueryData<FeedPages>(
    feedKey,
    (feed) => feed && { pages: feed.pages.slice(0, 1), pageParams: feed.pageParams.slice(0, 1) },
  );
  void queryClient.invalidateQueries({ queryKey: feedKey });
}

/** A post from the feed then opens at once, and offline too. It is stale, so it is fetched all the same. */
export const keepPost = (post: Post) => void queryClient.setQueryData(postKey(post.id), post, { updatedAt: 0 });

function showLikes(likes: PostLikes): void {
  const patch = (post: Post) => (post.id === likes.id ? { ...post, ...likes } : post);
  queryClient.setQueryData<Post>(postKey(likes.id), (post) => post && patch(post));
  queryClient.setQueryData<FeedPages>(
    feedKey,
    (feed) => feed && { ...feed, pages: feed.pages.map((page) => ({ ...page, items: page.items.map(patch) })) },
  );
}

/** A post's likes as the member should see them: their tap shows while it is on its way. */
export function useLikes({ id, liked, likeCount }: PostLikes) {
  const like = useWrite(postEndpoints.like);
  const unlike = useWrite(postEndpoints.unlike);
  const busy = like.busy || unlike.busy;
  const shown = busy ? like.busy : liked;
  return {
    liked: shown,
    count: likeCount + Number(shown) - Number(liked),
    toggle: () => void (busy || (liked ? unlike : like).fire({ params: { id } }, showLikes)),
  };
}
