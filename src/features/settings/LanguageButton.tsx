import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { LanguageSheet } from './LanguageSheet';

export function LanguageButton() {
  const { t } = useTranslation('settings');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button
        variant="text"
        compact
        icon="translate-2"
        label={t('language.name')}
        accessibilityLabel={`${t('language.title')}, ${t('language.name')}`}
        onPress={() => setIsSheetVisible(true)}
      />
      <LanguageSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
