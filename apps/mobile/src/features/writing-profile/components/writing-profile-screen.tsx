import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store-hooks';
import { LanguageRow } from '@/features/post-settings/components/language-row';
import { FIELD_LIMITS } from '@/shared/api/field-limits';
import { RowGroup } from '@/shared/ui/row-group';
import { Screen } from '@/shared/ui/screen';
import { Section } from '@/shared/ui/section';
import { Text } from '@/shared/ui/text';
import { TextField } from '@/shared/ui/text-field';

import {
  selectWritingProfile,
  writingProfileChanged,
  type WritingProfileState,
} from '../writing-profile.slice';
import { KeywordSection } from './keyword-section';
import { LengthCounter } from './length-counter';
import { SamplePostSection } from './sample-post-section';

export function WritingProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectWritingProfile);

  function changeProfile(changes: Partial<WritingProfileState>): void {
    dispatch(writingProfileChanged(changes));
  }

  return (
    <Screen contentClassName="gap-5">
      <Text className="text-sm text-muted">{t('writingProfile.intro')}</Text>
      <KeywordSection
        keywords={profile.keywords}
        onChange={(keywords) => changeProfile({ keywords })}
      />
      <SamplePostSection profile={profile} />
      <Section title={t('writingProfile.guidelines.title')}>
        <TextField
          multiline
          label={t('writingProfile.guidelines.title')}
          placeholder={t('writingProfile.guidelines.placeholder')}
          value={profile.guidelines}
          maxLength={FIELD_LIMITS.guidelinesLength}
          className="min-h-26 rounded-card"
          onChangeText={(guidelines) => changeProfile({ guidelines })}
        />
        {profile.guidelines !== '' && (
          <LengthCounter text={profile.guidelines} limit={FIELD_LIMITS.guidelinesLength} />
        )}
      </Section>
      <RowGroup>
        <LanguageRow
          label={t('writingProfile.spokenLanguage')}
          autoLabel={t('writingProfile.detectLanguage')}
          tag={profile.spokenLanguage}
          onChange={(spokenLanguage) => changeProfile({ spokenLanguage })}
        />
      </RowGroup>
    </Screen>
  );
}
