import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { checkLength } from '@/features/posts/character-count';
import type { Post } from '@/features/posts/post.model';
import type { Revision } from '@/features/revision/revision.thunks';
import { Button } from '@/shared/ui/button';
import { Sheet } from '@/shared/ui/sheet';

import type { Sharing } from '../hooks/use-sharing';

interface TooLongSheetProps {
  post: Post;
  sharing: Sharing;
  onRevise: (revision: Revision) => void;
}

/** X gets a warning, because some accounts may post more. LinkedIn's limit blocks sharing. */
export function TooLongSheet({ post, sharing, onRevise }: TooLongSheetProps): ReactNode {
  const { t } = useTranslation();
  const { tooLongSheet: sheet, tooLongPlatform: platform } = sharing;
  const { length, limit, excessiveXLength } = checkLength(post.text, platform);

  async function reviseToFit(revision: Revision): Promise<void> {
    await sheet.close();
    onRevise(revision);
  }

  async function shareAnyway(): Promise<void> {
    await sheet.close();
    await sharing.openShareLink(platform);
  }

  return (
    <Sheet
      controller={sheet}
      title={t('sharing.tooLong.title', { platform: t(`common.platforms.${platform}`) })}
      description={
        excessiveXLength === null
          ? t(`sharing.tooLong.${platform}`, { length, limit })
          : t('sharing.tooLong.xWeighted', { length: excessiveXLength, limit })
      }
    >
      {platform === post.platform ? (
        <Button
          label={t('sharing.tooLong.shorten')}
          onPress={() =>
            reviseToFit({ type: 'rewrite', instruction: t('revision.presets.shorter.instruction') })
          }
        />
      ) : (
        <Button
          label={t(`revision.writeFor.${platform}`)}
          onPress={() => reviseToFit({ type: 'other-platform' })}
        />
      )}
      {platform === 'x' && (
        <Button variant="neutral" label={t('sharing.tooLong.shareAnyway')} onPress={shareAnyway} />
      )}
      <Button variant="ghost" label={t('common.cancel')} onPress={sheet.close} />
    </Sheet>
  );
}
