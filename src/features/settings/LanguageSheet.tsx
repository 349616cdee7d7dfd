import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/form/OptionSheet';
import { languageChosen, selectChosenLanguage } from '@/features/preferences';
import { getDeviceLanguage, type Language, languages } from '@/i18n';
import { useAppDispatch, useAppSelector } from '@/store';

import { getLanguageName } from './getLanguageName';

export function LanguageSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const chosenLanguage = useAppSelector(selectChosenLanguage);

  return (
    <OptionSheet<Language | 'device'>
      visible={visible}
      onClose={onClose}
      title={t('language.title')}
      options={[
        ...languages.map((language) => ({ value: language, label: getLanguageName(language) })),
        {
          value: 'device',
          label: t('language.followPhone'),
          subtitle: getLanguageName(getDeviceLanguage()),
        },
      ]}
      value={chosenLanguage ?? 'device'}
      onChange={(value) => dispatch(languageChosen(value === 'device' ? null : value))}
    />
  );
}
