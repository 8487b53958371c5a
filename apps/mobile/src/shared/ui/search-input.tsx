import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './icon-button';
import { TextField } from './text-field';

interface SearchInputProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
  onFocus?: () => void;
}

export function SearchInput({ label, query, onChange, onFocus }: SearchInputProps): ReactNode {
  const { t } = useTranslation();

  return (
    <TextField
      role="searchbox"
      label={label}
      placeholder={label}
      icon="search"
      value={query}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      className="min-h-12"
      accessory={
        query !== '' && (
          <IconButton
            label={t('common.clearSearch')}
            icon="close-circle"
            iconSize={20}
            className="bg-transparent"
            iconClassName="text-muted"
            onPress={() => onChange('')}
          />
        )
      }
      onChangeText={onChange}
      onFocus={onFocus}
    />
  );
}
