export {
  languageChosen,
  recentEmailRemoved,
  selectChosenLanguage,
  selectOrganisationCode,
  selectRecentEmails,
} from './preferencesSlice';
