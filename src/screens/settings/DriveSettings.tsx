export function DriveSettings(): null {
  return null;
}
