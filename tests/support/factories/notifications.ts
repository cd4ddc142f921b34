import { getBody } from '../actors';

export function getPushToken(actor) {
  return `push-token-${actor.id}`;
}

export async function registerDevice(actor, pushToken = getPushToken(actor)) {
  await getBody(actor.put('/devices', { pushToken, platform: 'ios' }));
}

/**
 * For Vitest. Runs the due jobs and returns every push that the actor's device has been sent, as
 * `{ title, body, data: { kind, id, userId, schoolId, role, groupId, childId } }`.
 */
export async function deliverPushes(server, actor) {
  await server.runJobs();
  return server.pushSender.listPushes(getPushToken(actor));
}

/** `deliverPushes` for Jest, whose server runs in another process. */
export async function deliverAppServerPushes(runServerCommand, actor) {
  await runServerCommand('runJobs');
  return runServerCommand('callDependency', 'pushSender', 'listPushes', getPushToken(actor));
}
