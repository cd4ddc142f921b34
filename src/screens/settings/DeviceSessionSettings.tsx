export function DeviceSessionSettings(): null {
  return null;
}
