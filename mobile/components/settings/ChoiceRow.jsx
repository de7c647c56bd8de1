import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../context/StoresContext.js';
import { ModalSheet } from '../common/ModalSheet.jsx';
import { OptionGrid } from '../common/OptionGrid.jsx';
import { ValueRow } from './ValueRow.jsx';

/** Shows the setting named `settingName`, and a sheet that picks one of `values` for it. */
export function ChoiceRow({ settingName, values, icon }) {
  const { t } = useTranslation();
  const settings = useAppStore('settings');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t(`settings.${settingName}.title`);
  const formatValue = (value) => t(`settings.${settingName}.${value}`);

  function saveValue(value) {
    settings.updateSettings({ [settingName]: value });
    setIsSheetOpen(false);
  }

  return (
    <>
      <ValueRow
        icon={icon}
        title={title}
        valueText={formatValue(settings[settingName])}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ModalSheet title={title} onClose={() => setIsSheetOpen(false)}>
          <OptionGrid
            options={values.map((value) => ({ value, title: formatValue(value) }))}
            selectedValue={settings[settingName]}
            columnCount={1}
            onSelect={saveValue}
          />
        </ModalSheet>
      )}
    </>
  );
}
