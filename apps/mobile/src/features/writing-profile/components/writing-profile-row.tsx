import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/bootstrap/store-hooks';
import { ActionRow } from '@/shared/ui/row-group';

import { getSamplePosts, toRequestProfile } from '../writing-profile.model';
import { selectWritingProfile } from '../writing-profile.slice';

export function WritingProfileRow(): ReactNode {
  const { t } = useTranslation();
  const profile = useAppSelector(selectWritingProfile);
  const count = getSamplePosts(profile).length;
  const status = toRequestProfile(profile) ? 'configured' : 'empty';

  return (
    <ActionRow
      icon="person-outline"
      label={t('writingProfile.title')}
      value={
        count > 0
          ? t('writingProfile.summary.samples', { count })
          : t(`writingProfile.summary.${status}`)
      }
      onPress={() => router.navigate('/writing-profile')}
    />
  );
}
