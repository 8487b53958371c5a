import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FIELD_LIMITS } from '@/shared/api/field-limits';
import { useUnmount } from '@/shared/hooks/use-unmount';
import { IconButton } from '@/shared/ui/icon-button';
import { Notice } from '@/shared/ui/notice';
import { TextField } from '@/shared/ui/text-field';

import { findKeywordError, mergeKeywords } from '../writing-profile.model';

interface KeywordInputProps {
  keywords: string[];
  onChange: (keywords: string[]) => void;
  onClose: () => void;
}

/** Adds its terms when it unmounts, so that leaving the screen keeps what was typed. */
export function KeywordInput({ keywords, onChange, onClose }: KeywordInputProps): ReactNode {
  const { t } = useTranslation();
  const [input, setInput] = useState('');
  const mergedKeywords = mergeKeywords(keywords, input);
  const error = findKeywordError(mergedKeywords);

  useUnmount(() => {
    if (!error) {
      onChange(mergedKeywords);
    }
  });

  return (
    <>
      <TextField
        autoFocus
        autoCorrect={false}
        enterKeyHint="done"
        label={t('writingProfile.keywords.inputLabel')}
        placeholder={t('writingProfile.keywords.placeholder')}
        value={input}
        isInvalid={error !== null}
        accessory={
          <IconButton
            label={t('writingProfile.keywords.add')}
            icon="checkmark"
            isDisabled={error !== null}
            className="bg-accent"
            iconClassName="text-accent-foreground"
            onPress={onClose}
          />
        }
        onChangeText={setInput}
        onSubmitEditing={error ? undefined : onClose}
      />
      {error && (
        <Notice tone="danger" message={t(`writingProfile.keywords.${error}`, FIELD_LIMITS)} />
      )}
    </>
  );
}
