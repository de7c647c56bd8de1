import { useTranslation } from 'react-i18next';

import { LANGUAGE_OPTIONS, THEME_OPTIONS } from '../../constants/settingOptions.js';
import { useAppStore } from '../../context/StoresContext.js';
import { RowGroup } from '../common/RowGroup.jsx';
import { SectionHeading } from '../common/SectionHeading.jsx';
import { ChoiceRow } from './ChoiceRow.jsx';
import { SwitchRow } from './SwitchRow.jsx';

export function AppearanceSection() {
  const { t } = useTranslation();
  const { colorBlindModeEnabled, updateSettings } = useAppStore('settings');
  return (
    <>
      <SectionHeading>{t('settings.appearanceSection')}</SectionHeading>
      <RowGroup>
        <ChoiceRow settingName="theme" values={THEME_OPTIONS} icon="contrast-outline" />
        <SwitchRow
          icon="eye-outline"
          title={t('settings.colorBlindMode')}
          isOn={colorBlindModeEnabled}
          onChange={(isOn) => updateSettings({ colorBlindModeEnabled: isOn })}
        />
        <ChoiceRow settingName="language" values={LANGUAGE_OPTIONS} icon="language-outline" />
      </RowGroup>
    </>
  );
}
