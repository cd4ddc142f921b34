import { findConflictItem } from '../../src/services/sync/conflicts';
import { listSettingTexts, mergeSettings, pickSettings } from '../../src/utils/conflictSettings';

const criterion = { id: 'first', text: 'Läsa', levels: ['E', 'C', 'A'] };

test.each(['reminders', 'goals'])("keeps both colleagues' %s", fieldName => {
  const merged = mergeSettings({ [fieldName]: ['A', 'B'] }, { [fieldName]: ['A', 'C'] });

  expect(merged).toEqual({ [fieldName]: ['A', 'B', 'C'] });
});

test('keeps both wordings of a criterion under separate ids', () => {
  const reworded = { ...criterion, text: 'Läsa högt' };

  const { criteria } = mergeSettings({ criteria: [criterion] }, { criteria: [reworded] });

  expect(criteria).toEqual([criterion, { ...reworded, id: expect.not.stringMatching('first') }]);
});

test("keeps both colleagues' line about a child", () => {
  const remote = pickSettings({ ownerUserId: 'elsa', perChildNote: 'Omar' }, ['perChildNotes']);

  const merged = mergeSettings(remote, { perChildNotes: { elsa: 'Sara' } });

  expect(merged.perChildNotes).toEqual({ elsa: 'Omar / Sara' });
});

test('lists the texts of reminders and criteria for the comparison', () => {
  expect(listSettingTexts({ reminders: ['Matsäck'], criteria: [criterion] })).toEqual([
    'Matsäck',
    'Läsa: E · C · A',
  ]);
});

test('does not count the photo of a refused edit among those that the server had', () => {
  const items = [
    { sequence: 1, state: 'rejected', draft: { id: 'post', baseMediaIds: [] } },
    { sequence: 2, state: 'queued', draft: { id: 'post', baseMediaIds: ['photo'] } },
  ];

  const item = findConflictItem({ queue: { listItems: () => items } }, 'post');

  expect(item).toMatchObject({ sequence: 2, draft: { baseMediaIds: [] } });
});
