import { CHILD_GUARDIANS } from './actorGroups';

export const CASES = [
  {
    route: 'GET /children/{id}/log-archive',
    allowed: CHILD_GUARDIANS,
    prepare: ({ child }) => ({ send: actor => actor.get(`/children/${child.id}/log-archive`) }),
  },
];
