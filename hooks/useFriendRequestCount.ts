/** The number of friend requests that await the user's answer. */
export function useFriendRequestCount(): number {
  return 0;
}
