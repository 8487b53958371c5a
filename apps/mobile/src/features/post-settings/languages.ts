import { normalizeForSearch } from '@/shared/text/normalize-for-search';

export const AUTO_LANGUAGE = 'auto';

export interface Language {
  /** A BCP-47 tag, or `AUTO_LANGUAGE`. */
  tag: string;
  name: string;
  nativeName: string;
}

// Hermes has no Intl.DisplayNames.
export const LANGUAGES: Language[] = [
  { tag: 'ar', name: 'Arabic', nativeName: 'العربية' },
  { tag: 'bn', name: 'Bengali', nativeName: 'বাংলা' },
  { tag: 'bg', name: 'Bulgarian', nativeName: 'Български' },
  { tag: 'ca', name: 'Catalan', nativeName: 'Català' },
  { tag: 'zh-Hans', name: 'Chinese (Simplified)', nativeName: '简体中文' },
  { tag: 'zh-Hant', name: 'Chinese (Traditional)', nativeName: '繁體中文' },
  { tag: 'hr', name: 'Croatian', nativeName: 'Hrvatski' },
  { tag: 'cs', name: 'Czech', nativeName: 'Čeština' },
  { tag: 'da', name: 'Danish', nativeName: 'Dansk' },
  { tag: 'nl', name: 'Dutch', nativeName: 'Nederlands' },
  { tag: 'en', name: 'English', nativeName: 'English' },
  { tag: 'fi', name: 'Finnish', nativeName: 'Suomi' },
  { tag: 'fr', name: 'French', nativeName: 'Français' },
  { tag: 'de', name: 'German', nativeName: 'Deutsch' },
  { tag: 'el', name: 'Greek', nativeName: 'Ελληνικά' },
  { tag: 'he', name: 'Hebrew', nativeName: 'עברית' },
  { tag: 'hi', name: 'Hindi', nativeName: 'हिन्दी' },
  { tag: 'hu', name: 'Hungarian', nativeName: 'Magyar' },
  { tag: 'id', name: 'Indonesian', nativeName: 'Bahasa Indonesia' },
  { tag: 'it', name: 'Italian', nativeName: 'Italiano' },
  { tag: 'ja', name: 'Japanese', nativeName: '日本語' },
  { tag: 'ko', name: 'Korean', nativeName: '한국어' },
  { tag: 'ms', name: 'Malay', nativeName: 'Bahasa Melayu' },
  { tag: 'no', name: 'Norwegian', nativeName: 'Norsk' },
  { tag: 'fa', name: 'Persian', nativeName: 'فارسی' },
  { tag: 'pl', name: 'Polish', nativeName: 'Polski' },
  { tag: 'pt-BR', name: 'Portuguese (Brazil)', nativeName: 'Português' },
  { tag: 'pt-PT', name: 'Portuguese (Portugal)', nativeName: 'Português' },
  { tag: 'ro', name: 'Romanian', nativeName: 'Română' },
  { tag: 'ru', name: 'Russian', nativeName: 'Русский' },
  { tag: 'sk', name: 'Slovak', nativeName: 'Slovenčina' },
  { tag: 'es', name: 'Spanish', nativeName: 'Español' },
  { tag: 'sw', name: 'Swahili', nativeName: 'Kiswahili' },
  { tag: 'sv', name: 'Swedish', nativeName: 'Svenska' },
  { tag: 'tl', name: 'Tagalog', nativeName: 'Filipino' },
  { tag: 'ta', name: 'Tamil', nativeName: 'தமிழ்' },
  { tag: 'th', name: 'Thai', nativeName: 'ไทย' },
  { tag: 'tr', name: 'Turkish', nativeName: 'Türkçe' },
  { tag: 'uk', name: 'Ukrainian', nativeName: 'Українська' },
  { tag: 'ur', name: 'Urdu', nativeName: 'اردو' },
  { tag: 'vi', name: 'Vietnamese', nativeName: 'Tiếng Việt' },
];

export function searchLanguages(languages: Language[], query: string): Language[] {
  const term = normalizeForSearch(query).trim();
  return languages.filter(({ name, nativeName }) =>
    normalizeForSearch(`${name} ${nativeName}`).includes(term),
  );
}
