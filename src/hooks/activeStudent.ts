import { useScope } from './scope';

/** The student whom a family's screens are about: the guardian's active child, or the user. */
export function useActiveStudentId(): string {
  const { child, user } = useScope();
  return (child ?? user).id;
}
