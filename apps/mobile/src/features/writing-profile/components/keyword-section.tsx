import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipButton } from '@/shared/ui/chip';
import { Section } from '@/shared/ui/section';

import { KeywordInput } from './keyword-input';

interface KeywordSectionProps {
  keywords: string[];
  onChange: (keywords: string[]) => void;
}

export function KeywordSection({ keywords, onChange }: KeywordSectionProps): ReactNode {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Section
      title={t('writingProfile.keywords.title')}
      hint={keywords.length === 0 ? t('writingProfile.keywords.hint') : undefined}
    >
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {keywords.map((keyword) => (
          <ChipButton
            key={keyword}
            label={keyword}
            accessibilityLabel={t('writingProfile.keywords.remove', { keyword })}
            trailingIcon="close"
            onPress={() => onChange(keywords.filter((other) => other !== keyword))}
          />
        ))}
        {!isAdding && (
          <ChipButton
            label={t('writingProfile.keywords.add')}
            accessibilityLabel={t('writingProfile.keywords.addLabel')}
            icon="add"
            contentClassName="text-accent"
            onPress={() => setIsAdding(true)}
          />
        )}
      </View>
      {isAdding && (
        <KeywordInput keywords={keywords} onChange={onChange} onClose={() => setIsAdding(false)} />
      )}
    </Section>
  );
}
