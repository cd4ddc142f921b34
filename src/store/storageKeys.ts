/** Everything that belongs to a user is stored under their id. Only `cache` is ever evicted. */
export function getUserKeyPrefix(
  userId: string,
  area: 'cache' | 'draft' | 'queue' | 'preferences'
): string {
  return `user/${userId}/${area}/`;
}
