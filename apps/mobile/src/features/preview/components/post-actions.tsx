import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import type { Post } from '@/features/posts/post.model';
import { RegenerateSheet } from '@/features/revision/components/regenerate-sheet';
import { RevisionStatus } from '@/features/revision/components/revision-status';
import { SettingsSheet } from '@/features/revision/components/settings-sheet';
import type { RevisionControls } from '@/features/revision/hooks/use-revision';
import { ShareButtons } from '@/features/sharing/components/share-buttons';
import { TooLongSheet } from '@/features/sharing/components/too-long-sheet';
import { useSharing } from '@/features/sharing/hooks/use-sharing';
import { isBlank } from '@/shared/text/lines';
import { Icon, type IconName } from '@/shared/ui/icon';
import { mergeClasses } from '@/shared/ui/merge-classes';
import { LIMITED_FONT_SCALE, Text } from '@/shared/ui/text';
import { Touchable } from '@/shared/ui/touchable';
import { useSheet } from '@/shared/ui/use-sheet';

interface ToolbarButtonProps {
  label: string;
  icon: IconName;
  isDisabled: boolean;
  onPress: () => void;
}

function ToolbarButton({ label, icon, isDisabled, onPress }: ToolbarButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      // Only a label of several words can wrap when the toolbar runs out of width.
      className={mergeClasses(
        'min-h-13.5 grow items-center gap-1 px-0.5 py-2.5',
        label.includes(' ') && 'shrink',
      )}
      onPress={() => onPress()}
    >
      <Icon name={icon} size={22} />
      <Text
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        className="text-center font-semibold text-xs"
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface PostActionsProps {
  post: Post;
  revision: RevisionControls;
  onEdit: () => void;
}

export function PostActions({ post, revision, onEdit }: PostActionsProps): ReactNode {
  const { t } = useTranslation();
  const sharing = useSharing(post);
  const regenerateSheet = useSheet();
  const settingsSheet = useSheet();
  const { isRevising, startRevision } = revision;
  const isSharingDisabled = isRevising || isBlank(post.text);

  return (
    <View
      className={mergeClasses(
        '-mt-1 border-t border-separator',
        (isRevising || revision.failure) && 'pt-2.5',
      )}
    >
      <RevisionStatus controls={revision} />
      <View className="flex-row pb-1">
        <ToolbarButton
          label={t('preview.edit')}
          icon="create-outline"
          isDisabled={isRevising}
          onPress={onEdit}
        />
        <ToolbarButton
          label={t('preview.copy')}
          icon="copy-outline"
          isDisabled={isSharingDisabled}
          onPress={sharing.copyPost}
        />
        <ToolbarButton
          label={t('revision.regenerate')}
          icon="refresh-outline"
          isDisabled={isRevising}
          onPress={regenerateSheet.open}
        />
        <ToolbarButton
          label={t('revision.changeSettings')}
          icon="options-outline"
          isDisabled={isRevising}
          onPress={settingsSheet.open}
        />
        {Platform.OS === 'android' && (
          <ToolbarButton
            label={t('sharing.systemSheet')}
            icon="share-social-outline"
            isDisabled={isSharingDisabled}
            onPress={sharing.openSystemSheet}
          />
        )}
      </View>
      <ShareButtons
        platform={post.platform}
        isDisabled={isSharingDisabled}
        onShare={sharing.requestShare}
      />
      <RegenerateSheet controller={regenerateSheet} onRevise={startRevision} />
      <SettingsSheet
        key={post.version}
        controller={settingsSheet}
        initialSettings={post.settings}
        onRevise={startRevision}
      />
      <TooLongSheet post={post} sharing={sharing} onRevise={startRevision} />
    </View>
  );
}
