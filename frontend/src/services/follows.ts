type Followable = { isFollowed: boolean; followerCount: number };

/** Sets the follow state of a cached idol or user. Repeating it leaves followerCount unchanged. */
export function applyFollow(profile: Followable, isFollowed: boolean): void {
  profile.followerCount += Number(isFollowed) - Number(profile.isFollowed);
  profile.isFollowed = isFollowed;
}
