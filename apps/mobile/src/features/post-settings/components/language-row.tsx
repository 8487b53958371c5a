import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/shared/ui/icon';
import { mergeClasses } from '@/shared/ui/merge-classes';
import { ActionRow } from '@/shared/ui/row-group';
import { SearchInput } from '@/shared/ui/search-input';
import { Sheet } from '@/shared/ui/sheet';
import { Text } from '@/shared/ui/text';
import { Touchable } from '@/shared/ui/touchable';
import { useSheet } from '@/shared/ui/use-sheet';

import { AUTO_LANGUAGE, type Language, LANGUAGES, searchLanguages } from '../languages';

interface LanguageOptionProps {
  language: Language;
  isSelected: boolean;
  onPress: () => void;
}

function LanguageOption({ language, isSelected, onPress }: LanguageOptionProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={language.name}
      aria-checked={isSelected}
      className="min-h-13.5 flex-row items-center gap-3 border-b border-separator px-1"
      onPress={onPress}
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5">
        <Text className={mergeClasses('font-semibold', isSelected && 'text-accent')}>
          {language.name}
        </Text>
        {language.nativeName !== language.name && (
          <Text className="text-sm text-muted">{language.nativeName}</Text>
        )}
      </View>
      {isSelected && <Icon name="checkmark" className="text-accent" />}
    </Touchable>
  );
}

interface LanguageRowProps {
  label: string;
  /** The name of the `AUTO_LANGUAGE` option. */
  autoLabel: string;
  tag: string;
  onChange: (tag: string) => void;
}

/** A row that opens a searchable list of languages. */
export function LanguageRow({ label, autoLabel, tag, onChange }: LanguageRowProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  const [query, setQuery] = useState('');
  const languages = [{ tag: AUTO_LANGUAGE, name: autoLabel, nativeName: autoLabel }, ...LANGUAGES];
  const matches = searchLanguages(languages, query);

  function openList(): void {
    setQuery('');
    sheet.open();
  }

  function selectLanguage(language: Language): void {
    onChange(language.tag);
    void sheet.close();
  }

  return (
    <>
      <ActionRow
        label={label}
        value={languages.find((language) => language.tag === tag)?.name ?? tag}
        onPress={openList}
      />
      <Sheet
        isTall
        controller={sheet}
        title={label}
        header={
          <SearchInput
            label={t('postSettings.searchLanguages')}
            query={query}
            onChange={setQuery}
          />
        }
      >
        {matches.length === 0 ? (
          <Text className="py-10 text-center text-muted">{t('postSettings.noLanguage')}</Text>
        ) : (
          <View role="radiogroup" aria-label={label}>
            {matches.map((language) => (
              <LanguageOption
                key={language.tag}
                language={language}
                isSelected={language.tag === tag}
                onPress={() => selectLanguage(language)}
              />
            ))}
          </View>
        )}
      </Sheet>
    </>
  );
}
