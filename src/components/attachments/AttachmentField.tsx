import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttachmentSheet, type AttachmentSheetProps } from './AttachmentSheet';
import { DraftDocumentList } from './DraftDocumentList';
import { ImportStatus } from './ImportStatus';
import { PhotoStrip } from './PhotoStrip';
import { useEditorAttachments } from '../../hooks/draftEditor';
import { isImage } from '../../utils/attachments';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

/** An editor's photos and files, with the buttons that add more. */
export function AttachmentField({ picker, cameraAction }: AttachmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { editor } = picker;
  const hasPhotos = useEditorAttachments(editor).some(isImage);
  const cameraButton = {
    icon: Camera,
    label: t('attachments.takePhoto'),
    onPress: picker.openCamera,
  };
  const sourcesButton = {
    icon: ImagePlus,
    label: t('attachments.add'),
    onPress: picker.openSources,
  };

  return (
    <View className="gap-3">
      {hasPhotos ? (
        <PhotoStrip editor={editor}>
          <View className="gap-2">
            <IconButton variant="tinted" {...cameraButton} />
            <IconButton variant="tinted" {...sourcesButton} />
          </View>
        </PhotoStrip>
      ) : (
        <View className="flex-row flex-wrap gap-3">
          <Button variant="outline" className="grow" {...cameraButton} />
          <Button variant="outline" className="grow" {...sourcesButton} />
        </View>
      )}
      <DraftDocumentList editor={editor} />
      <ImportStatus picker={picker} />
      <AttachmentSheet picker={picker} cameraAction={cameraAction} />
    </View>
  );
}
