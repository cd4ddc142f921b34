import { compact } from 'es-toolkit';

import type { Person, ProviderData } from './schemas';
import { parsePersonalNumber } from '../personalNumber';
import type { PersonFields } from '../types';

const NO_SECURITY_MARKING = 'ingen';

/** Other responsible adults, and the owners of a placement, have no custody of the child. */
export function listGuardianIds(child: Person): string[] {
  const guardians = child.responsibles.filter(
    ({ relationType }) => relationType === 'vårdnadshavare'
  );
  return compact(guardians.map(({ person }) => person?.id));
}

/** A marking on the person or on any reference protects. A person without a value is omitted. */
export function getProtectionByPersonId(data: ProviderData): Map<string, boolean> {
  const unmarkedPersons = data.persons.filter(
    person => person.securityMarking === NO_SECURITY_MARKING
  );
  const protectionById = new Map(unmarkedPersons.map(({ id }) => [id, false]));
  const references = compact([
    ...data.persons,
    ...data.persons.flatMap(({ responsibles }) => responsibles.map(({ person }) => person)),
    ...data.groups.flatMap(({ groupMemberships }) => groupMemberships.map(({ person }) => person)),
    ...data.placements.flatMap(({ child, owners }) => [child, ...owners]),
    ...data.duties.map(({ person }) => person),
  ]);
  for (const { id, securityMarking } of references) {
    if (securityMarking && securityMarking !== NO_SECURITY_MARKING) protectionById.set(id, true);
  }
  return protectionById;
}

export function toPersonFields(person: Person, warnings: string[]): PersonFields {
  const personalNumber = person.civicNo && parsePersonalNumber(person.civicNo.value);
  if (person.civicNo && !personalNumber) {
    warnings.push(`persons/${person.id}: civicNo is not a valid personal number and was ignored`);
  }
  return {
    name: `${person.givenName} ${person.familyName}`,
    username: person.eduPersonPrincipalNames[0],
    personalNumber: personalNumber?.digits,
    birthDate: person.birthDate ?? personalNumber?.birthDate,
  };
}
