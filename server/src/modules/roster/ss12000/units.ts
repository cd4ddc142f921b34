import type { SchoolKind } from '@kvist/contract/roles';
import { keyBy } from 'es-toolkit';

import type { Group, Organisation, ProviderData } from './schemas';
import type { MembershipEntry, UnitReference } from '../types';

const IMPORTED_GROUP_TYPES = ['avdelning', 'klass', 'mentor', 'undervisning'];
const PRESCHOOL_TYPE = 'fs';

/** A roster entry before the person's own fields are added. */
export type Membership = Omit<MembershipEntry, 'person'>;

export interface ImportedGroup {
  source: Group;
  school: MembershipEntry['school'];
  group: UnitReference;
}

/** One organisation can run both a preschool and a school, which are two schools here. */
function toSchool({ id, displayName }: Organisation, kind: SchoolKind): MembershipEntry['school'] {
  return { rosterId: kind === 'preschool' ? `${id}:FS` : id, name: displayName, kind };
}

/** Returns the groups that children are taught in, by id. */
export function selectImportedGroups(data: ProviderData): Map<string, ImportedGroup> {
  const organisationsById = keyBy(data.organisations, ({ id }) => id);
  const placementTypesByGroupId = new Map(
    data.placements.map(({ group, schoolType }) => [group?.id, schoolType])
  );

  function toImportedGroup(source: Group): ImportedGroup {
    const organisation = organisationsById[source.organisation.id];
    const schoolType = source.schoolType ?? placementTypesByGroupId.get(source.id);
    const isPreschool = schoolType
      ? schoolType === PRESCHOOL_TYPE
      : organisation.schoolTypes.includes(PRESCHOOL_TYPE) &&
        (organisation.schoolTypes.length === 1 || source.groupType === 'avdelning');
    return {
      source,
      school: toSchool(organisation, isPreschool ? 'preschool' : 'school'),
      group: { rosterId: source.id, name: source.displayName },
    };
  }

  const groups = data.groups.filter(({ groupType }) => IMPORTED_GROUP_TYPES.includes(groupType));
  return new Map(groups.map(group => [group.id, toImportedGroup(group)]));
}
