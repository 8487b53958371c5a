import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFirstLine, isBlank } from '@/shared/text/lines';
import { ActionRow, RowGroup } from '@/shared/ui/row-group';
import { Section } from '@/shared/ui/section';

import { getSamplePosts } from '../writing-profile.model';
import type { WritingProfileState } from '../writing-profile.slice';

function openSamplePost(index: number): void {
  router.navigate(`/sample-posts/${index}`);
}

export function SamplePostSection({ profile }: { profile: WritingProfileState }): ReactNode {
  const { t } = useTranslation();
  const { samplePosts } = profile;
  const sampleCount = getSamplePosts(profile).length;
  const unusedIndex = samplePosts.findIndex(isBlank);

  return (
    <Section
      title={t('writingProfile.samples.title', { sampleCount, limit: samplePosts.length })}
      hint={sampleCount === 0 ? t('writingProfile.samples.hint') : undefined}
    >
      <RowGroup>
        {samplePosts.map(
          (text, index) =>
            !isBlank(text) && (
              <ActionRow
                key={index}
                label={getFirstLine(text)}
                maxLabelLines={1}
                onPress={() => openSamplePost(index)}
              />
            ),
        )}
        {unusedIndex !== -1 && (
          <ActionRow
            tone="accent"
            icon="add"
            trailingIcon={null}
            label={t('writingProfile.samples.add')}
            onPress={() => openSamplePost(unusedIndex)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
