import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenSystemSettings } from '@/features/recording/hooks/use-open-system-settings';
import { FIELD_LIMITS } from '@/shared/api/field-limits';
import { collapseWhitespace } from '@/shared/text/lines';
import { truncateText } from '@/shared/text/truncate-text';
import { Button } from '@/shared/ui/button';
import { ChipButton } from '@/shared/ui/chip';
import { IconButton } from '@/shared/ui/icon-button';
import { Notice } from '@/shared/ui/notice';
import { TextField } from '@/shared/ui/text-field';

import { type DictationProblem, useDictation } from '../hooks/use-dictation';
import { DictationBar } from './dictation-bar';

const PRESETS = ['shorter', 'strongerOpening', 'plainerWords', 'closerToSpeech'] as const;
const MAX_LENGTH = FIELD_LIMITS.instructionLength;

function joinInstructions(first: string, second: string): string {
  return collapseWhitespace(`${first} ${second}`);
}

function ProblemNotice({ problem }: { problem: DictationProblem }): ReactNode {
  const { t } = useTranslation();
  const openSystemSettings = useOpenSystemSettings();
  const settingsAction = {
    label: t('record.microphoneDenied.openSettings'),
    onPress: () => void openSystemSettings(),
  };

  return (
    <Notice
      message={t(problem)}
      action={problem === 'record.notices.denied' ? settingsAction : undefined}
    />
  );
}

interface InstructionFormProps {
  instruction: string;
  onChange: (instruction: string) => void;
  onSubmit: (instruction: string) => void;
  onNoAccess: () => void;
}

export function InstructionForm({
  instruction,
  onChange,
  onSubmit,
  onNoAccess,
}: InstructionFormProps): ReactNode {
  const { t } = useTranslation();
  const { phase, capture, problem, startDictation, finishDictation } = useDictation({
    onTranscript: (text) => onChange(joinInstructions(instruction, text)),
    onNoAccess,
  });
  // A long dictation is reported instead of being cut, so that no spoken word is dropped.
  const isTooLong = instruction.length > MAX_LENGTH;

  function renderPreset(preset: (typeof PRESETS)[number]): ReactNode {
    const combined = joinInstructions(t(`revision.presets.${preset}.instruction`), instruction);
    return (
      <ChipButton
        key={preset}
        label={t(`revision.presets.${preset}.label`)}
        isDisabled={phase !== 'idle' || combined.length > MAX_LENGTH}
        className="bg-default"
        onPress={() => onSubmit(combined)}
      />
    );
  }

  return (
    <>
      <View className="-my-1 flex-row flex-wrap gap-x-2">{PRESETS.map(renderPreset)}</View>
      {phase === 'idle' ? (
        <TextField
          label={t('revision.instructionLabel')}
          placeholder={t('revision.instructionPlaceholder')}
          value={instruction}
          isInvalid={isTooLong}
          enterKeyHint="done"
          className="bg-default"
          accessory={
            <IconButton
              label={t('revision.dictation.start')}
              icon="mic"
              className="bg-overlay"
              iconClassName="text-accent"
              onPress={startDictation}
            />
          }
          onChangeText={onChange}
        />
      ) : (
        <DictationBar phase={phase} capture={capture} finishDictation={finishDictation} />
      )}
      {problem && <ProblemNotice problem={problem} />}
      {isTooLong && (
        <Notice
          tone="danger"
          message={t('revision.instructionTooLong', { limit: MAX_LENGTH })}
          action={{
            label: t('revision.trimInstruction'),
            onPress: () => onChange(truncateText(instruction, MAX_LENGTH)),
          }}
        />
      )}
      <Button
        label={t('revision.regenerate')}
        isDisabled={phase !== 'idle' || isTooLong}
        onPress={() => onSubmit(instruction.trim())}
      />
    </>
  );
}
