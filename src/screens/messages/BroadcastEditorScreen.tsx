import { broadcastFormSchema, type BroadcastForm } from '@kvist/contract/messages';
import Check from 'lucide-react-native/icons/check';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { buildSendRequest } from './buildSendRequest';
import { ComposeScreen } from './ComposeScreen';
import { AppText } from '../../components/ui/AppText';
import { Chip } from '../../components/ui/Chip';
import { FieldError } from '../../components/ui/FieldError';
import { Icon } from '../../components/ui/Icon';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useDraftEditor } from '../../hooks/draftEditor';
import { useEditorRecord } from '../../hooks/editorRecord';
import { useFeedback } from '../../hooks/feedback';
import { BROADCASTS_PATH } from '../../hooks/messages';
import { usePhotoPermissionCheck, type PhotoAudienceGroups } from '../../hooks/photoPermissions';
import { useScope } from '../../hooks/scope';
import type { ScreenProps } from '../../types/navigation';
import { toggleItem } from '../../utils/arrays';
import { AppError } from '../../utils/errors';

function AudienceFields({ control }: { control: Control<BroadcastForm> }): ReactElement {
  const { t } = useTranslation();
  const { groups } = useScope();
  const {
    field: { value: groupIds, onChange: setGroupIds },
    fieldState,
  } = useController({ control, name: 'groupIds' });
  const {
    field: { value: isImportant, onChange: setIsImportant },
  } = useController({ control, name: 'isImportant' });

  return (
    <Section title={t('broadcasts.to')}>
      <View className="flex-row flex-wrap gap-2">
        {groups.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            isSelected={groupIds.includes(id)}
            trailing={groupIds.includes(id) && <Icon icon={Check} color="primary" size={16} />}
            onPress={() => setGroupIds(toggleItem(groupIds, id))}
          />
        ))}
      </View>
      <FieldError message={fieldState.error && t('broadcasts.groupRequired')} />
      <AppText variant="small" color="muted">
        {t('broadcasts.privacyHint')}
      </AppText>
      <RowGroup>
        <SwitchRow
          icon={Pin}
          label={t('broadcasts.important')}
          description={t('broadcasts.importantHint')}
          value={isImportant}
          onChange={setIsImportant}
        />
      </RowGroup>
    </Section>
  );
}

export function BroadcastEditorScreen({ route }: ScreenProps<'BroadcastEditor'>): ReactElement {
  const { t } = useTranslation();
  const { group, groups } = useScope();
  const { showError } = useFeedback();
  const { recordId } = useEditorRecord(route.params);
  const { confirmUntaggedPhotos, getKnownRestrictions } = usePhotoPermissionCheck();
  const editor = useDraftEditor({
    recordId,
    kind: 'broadcast',
    editorRoute: { name: 'BroadcastEditor', params: { recordId } },
    schema: broadcastFormSchema,
    initial: {
      values: { groupIds: group ? [group.id] : [], subject: '', body: '', isImportant: false },
    },
    getSummary: ({ subject, body }) => subject || body,
  });

  function getAudience({ groupIds }: BroadcastForm): PhotoAudienceGroups {
    return { groups: groups.filter(({ id }) => groupIds.includes(id)) };
  }

  function submitBroadcast(): Promise<boolean> {
    return editor.submit({
      isDequeuedForEdit: true,
      confirmSubmit({ values, attachments }) {
        const audience = getAudience(values);
        if (audience.groups.some(({ children }) => children?.length)) {
          return confirmUntaggedPhotos(attachments, audience);
        }
        showError(new AppError('empty_group', `groupIds (${values.groupIds}) have no children`));
        return false;
      },
      buildRequest: draft =>
        buildSendRequest(BROADCASTS_PATH, draft, {
          ...getKnownRestrictions(getAudience(draft.values)),
        }),
    });
  }

  return (
    <ComposeScreen editor={editor} title={t('broadcasts.new')} onSubmit={submitBroadcast}>
      <AudienceFields control={editor.form.control} />
    </ComposeScreen>
  );
}
