import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch } from '@/bootstrap/store-hooks';
import { type Post, type PostVersion, switchVersion } from '@/features/posts/post.model';
import { updatePost } from '@/features/posts/posts.thunks';
import { collapseWhitespace } from '@/shared/text/lines';
import { Card } from '@/shared/ui/card';
import { ChipButton } from '@/shared/ui/chip';
import { Sheet } from '@/shared/ui/sheet';
import { Text } from '@/shared/ui/text';
import { Touchable } from '@/shared/ui/touchable';
import type { SheetController } from '@/shared/ui/use-sheet';
import { useToast } from '@/shared/ui/use-toast';

const COLLAPSED_LINE_COUNT = 3;

interface VersionCardProps {
  postVersion: PostVersion;
  /** Absent for the current version. */
  onRestore?: () => void;
}

function VersionCard({ postVersion, onRestore }: VersionCardProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { version, text, settings, status } = postVersion;
  const summary = [
    t(`common.platforms.${settings.platform}`),
    t(`postSettings.tones.${settings.tone}`),
    t(`preview.status.${status}`),
  ].join(' · ');

  return (
    <Card className="gap-2 pt-3">
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <Text role="heading" className="font-bold">
            {t('revision.versions.name', { version })}
          </Text>
          <Text className="text-xs text-muted">{summary}</Text>
        </View>
        {onRestore ? (
          <ChipButton
            label={t('revision.versions.restore')}
            accessibilityLabel={t('revision.versions.restoreLabel', { version })}
            className="bg-accent"
            contentClassName="text-accent-foreground"
            onPress={onRestore}
          />
        ) : (
          <Text className="font-bold text-sm text-accent">{t('revision.versions.current')}</Text>
        )}
      </View>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Text numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT} className="text-sm">
          {(isExpanded ? text.trim() : collapseWhitespace(text)) || t('history.emptyPost')}
        </Text>
      </Touchable>
    </Card>
  );
}

interface VersionsSheetProps {
  controller: SheetController;
  post: Post;
}

export function VersionsSheet({ controller, post }: VersionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { previousVersions } = post;

  async function restoreVersion(postVersion: PostVersion): Promise<void> {
    await controller.close();
    dispatch(updatePost(post.id, (latest) => switchVersion(latest, postVersion)));
    showToast(t('revision.versions.restored', { version: postVersion.version }));
  }

  return (
    <Sheet
      controller={controller}
      title={t('revision.versions.title')}
      description={t(
        previousVersions.length > 0 ? 'revision.versions.description' : 'revision.versions.empty',
      )}
    >
      <VersionCard postVersion={post} />
      {previousVersions.map((postVersion) => (
        <VersionCard
          key={postVersion.version}
          postVersion={postVersion}
          onRestore={() => restoreVersion(postVersion)}
        />
      ))}
    </Sheet>
  );
}
