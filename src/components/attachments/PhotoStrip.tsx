import EyeOff from 'lucide-react-native/icons/eye-off';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { PhotoEditSheet } from './PhotoEditSheet';
import type { DraftEditorBase } from '../../hooks/draftEditor';
import { useFormatters } from '../../hooks/format';
import { useEditorPhotos, type EditorPhoto } from '../../hooks/photoAudience';
import { Photo } from '../media/Photo';
import { ChipRow } from '../ui/ChipRow';
import { Notice } from '../ui/Notice';
import { Tag } from '../ui/Tag';

function TagBadge({ photo, restrictedNames }: EditorPhoto): ReactElement | null {
  if (restrictedNames.length > 0)
    return <Tag icon={EyeOff} tone="warning" label={restrictedNames.join(', ')} />;
  return photo.taggedChildIds.length > 0 ? (
    <Tag icon={Users} label={String(photo.taggedChildIds.length)} />
  ) : null;
}

interface PhotoStripProps {
  editor: DraftEditorBase;
  /** Shown before the photos. */
  children?: ReactNode;
}

/** A draft's photos, each opening its edit sheet, and a notice about the restricted ones. */
export function PhotoStrip({ editor, children }: PhotoStripProps): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const editorPhotos = useEditorPhotos(editor);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedPhoto = editorPhotos.find(({ photo }) => photo.id === selectedId)?.photo;
  const noticeLines = editorPhotos.flatMap(({ audience, restrictedNames }, index) =>
    audience === 'allFamilies'
      ? []
      : t(`photoPermission.notices.${audience}`, {
          number: index + 1,
          names: formatList(restrictedNames),
        })
  );

  return (
    <>
      <ChipRow>
        {children}
        {editorPhotos.map((editorPhoto, index) => (
          <Pressable
            key={editorPhoto.photo.id}
            role="button"
            aria-label={t('attachments.editPhoto', { number: index + 1 })}
            onPress={() => setSelectedId(editorPhoto.photo.id)}
            className="active:opacity-70"
          >
            <Photo
              photo={editorPhoto.photo}
              className="h-24 w-24 items-start justify-end rounded-control p-1.5"
            >
              <TagBadge {...editorPhoto} />
            </Photo>
          </Pressable>
        ))}
      </ChipRow>
      {noticeLines.length > 0 && <Notice icon={EyeOff} message={noticeLines.join('\n')} />}
      {selectedPhoto && (
        <PhotoEditSheet editor={editor} photo={selectedPhoto} onSelectPhoto={setSelectedId} />
      )}
    </>
  );
}
