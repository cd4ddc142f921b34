export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0];
}

export function getInitials(displayName: string): string {
  const initials = displayName.split(' ').map(word => Array.from(word)[0] ?? '');
  return (
    initials.length > 1 ? initials[0] + initials[initials.length - 1] : initials[0]
  ).toUpperCase();
}
