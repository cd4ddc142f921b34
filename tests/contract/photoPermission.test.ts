import { getPhotoAudience } from '@kvist/contract/photoPermission';
import { expect, test } from 'vitest';

test.each([
  [[], 'allFamilies'],
  [['group', 'group'], 'allFamilies'],
  [['group', 'ownLog'], 'ownFamily'],
  [['ownLog', 'ownLog'], 'siblingsOnly'],
  [['none'], 'staffOnly'],
])('maps the tagged levels %j to %s', (levels, expectedAudience) => {
  expect(getPhotoAudience(levels)).toBe(expectedAudience);
});
