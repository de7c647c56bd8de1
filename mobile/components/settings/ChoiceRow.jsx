import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../context/StoresContext.js';
import { Icon } from '../common/Icon.jsx';
import { ListRow } from '../common/ListRow.jsx';
import { ModalSheet } from '../common/ModalSheet.jsx';
import { ValueRow } from './ValueRow.jsx';

/** Shows the setting named `settingName`, and a sheet that picks one of `values` for it. */
export function ChoiceRow({ settingName, values, icon }) {
  const { t } = useTranslation();
  const settings = useAppStore('settings');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedValue = settings[settingName];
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
        valueText={formatValue(selectedValue)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ModalSheet title={title} onClose={() => setIsSheetOpen(false)}>
          {values.map((value) => (
            <ListRow
              key={value}
              role="radio"
              aria-checked={value === selectedValue}
              title={formatValue(value)}
              titleVariant={value === selectedValue ? 'headline' : 'body'}
              trailing={
                value === selectedValue && (
                  <Icon name="checkmark-circle" size={24} color="primary" />
                )
              }
              onPress={() => saveValue(value)}
              isFlush
            />
          ))}
        </ModalSheet>
      )}
    </>
  );
}
