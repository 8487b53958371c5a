import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store-hooks';
import { SaveStatus } from '@/features/storage/components/save-status';
import { saveChanges } from '@/features/storage/storage.thunks';
import { FIELD_LIMITS } from '@/shared/api/field-limits';
import { useAutosave } from '@/shared/hooks/use-autosave';
import { goBack } from '@/shared/navigation/go-back';
import { Button } from '@/shared/ui/button';
import { TextEditor } from '@/shared/ui/text-editor';
import { useToast } from '@/shared/ui/use-toast';

import { samplePostChanged, selectWritingProfile } from '../writing-profile.slice';
import { LengthCounter } from './length-counter';

export function SamplePostScreen({ index }: { index: number }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const savedText = useAppSelector(selectWritingProfile).samplePosts[index];
  const draft = useAutosave(savedText ?? '', saveSample);

  function saveSample(text: string): void {
    dispatch(samplePostChanged({ index, text }));
    void dispatch(saveChanges());
  }

  function removeSample(): void {
    const removedText = draft.text;
    draft.changeText('');
    draft.saveText();
    goBack();
    showToast(t('writingProfile.samples.removed'), {
      label: t('common.undo'),
      onPress: () => saveSample(removedText),
    });
  }

  if (savedText === undefined) {
    return <Redirect href="/writing-profile" />;
  }
  return (
    <TextEditor
      title={t('writingProfile.samples.editTitle')}
      label={t('writingProfile.samples.editTitle')}
      placeholder={t('writingProfile.samples.placeholder')}
      draft={draft}
      maxLength={FIELD_LIMITS.samplePostLength}
      belowInput={
        <View className="flex-row">
          <LengthCounter text={draft.text} limit={FIELD_LIMITS.samplePostLength} />
          <SaveStatus isDirty={draft.isDirty} />
        </View>
      }
      action={
        draft.text !== '' && (
          <Button
            variant="neutral"
            icon="trash-outline"
            label={t('writingProfile.samples.remove')}
            onPress={removeSample}
          />
        )
      }
      onDone={goBack}
    />
  );
}
