import type { PlanDocumentation } from '@kvist/contract/planReports';
import { extractPlainText } from '@kvist/contract/richText';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Photo } from '../../components/media/Photo';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { useFormatters } from '../../hooks/format';
import { isImage } from '../../utils/attachments';

interface DocumentationTileProps {
  record: PlanDocumentation;
  isSelected?: boolean;
  onPress: () => void;
}

export function DocumentationTile({
  record,
  isSelected,
  onPress,
}: DocumentationTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const photo = record.media.find(isImage);
  return (
    <Pressable role="button" onPress={onPress} className="grow p-1 active:opacity-60">
      <Card isSelected={isSelected} className="grow">
        {photo ? (
          <Photo photo={photo} className="aspect-[1.3]" />
        ) : (
          <View className="aspect-[1.3] items-center justify-center bg-success-tint">
            <Icon icon={Sprout} color="success" size={30} />
          </View>
        )}
        <View className="p-2.5">
          <AppText variant="label" numberOfLines={2}>
            {record.title || extractPlainText(record.body).trim() || t('draftKinds.blogPost')}
          </AppText>
          <AppText variant="caption" color="muted">
            {formatPattern(record.sortAt, 'd MMM')}
          </AppText>
        </View>
      </Card>
    </Pressable>
  );
}
