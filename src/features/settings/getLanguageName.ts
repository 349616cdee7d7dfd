import { i18n, type Language } from '@/i18n';

/** Returns the name of `language` in that language, so that its speakers can find it. */
export function getLanguageName(language: Language): string {
  return i18n.t('settings:language.name', { lng: language });
}
