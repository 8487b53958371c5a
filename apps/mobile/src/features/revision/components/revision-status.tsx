import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/shared/hooks/use-announcement';
import { useScreenAwake } from '@/shared/infra/use-screen-awake';
import { FadeInView } from '@/shared/ui/fade-in-view';
import { Notice } from '@/shared/ui/notice';
import { Spinner } from '@/shared/ui/spinner';
import { Text } from '@/shared/ui/text';
import { TextButton } from '@/shared/ui/text-button';

import type { RevisionControls } from '../hooks/use-revision';

function RevisionProgress({ onCancel }: { onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('revision.writing'));
  useScreenAwake();

  return (
    <FadeInView className="min-h-13.5 flex-row items-center gap-3 rounded-2xl bg-hero px-4">
      <Spinner colorClassName="accent-hero-accent" />
      <Text className="flex-1 py-2 font-semibold text-hero-foreground">
        {t('revision.writing')}
      </Text>
      <TextButton label={t('common.cancel')} textClassName="text-hero-accent" onPress={onCancel} />
    </FadeInView>
  );
}

/** The progress of a revision, or its failure. */
export function RevisionStatus({ controls }: { controls: RevisionControls }): ReactNode {
  const { t } = useTranslation();
  const { isRevising, failure, startRevision, cancelRevision, dismissFailure } = controls;

  if (isRevising) {
    return <RevisionProgress onCancel={cancelRevision} />;
  }
  return (
    failure && (
      <Notice
        tone={failure.reason === 'error' ? 'danger' : 'warning'}
        icon={failure.reason === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
        message={t(`requestFailure.${failure.reason}`)}
        action={{ label: t('common.retry'), onPress: () => void startRevision(failure.revision) }}
        onDismiss={dismissFailure}
      />
    )
  );
}
