import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../context/StoresContext.js';
import { AppText } from '../common/AppText.jsx';
import { ModalSheet } from '../common/ModalSheet.jsx';
import { RegionGrid } from './RegionGrid.jsx';

/** Stores the picked region as the home region, then calls `onClose` and `onRegionSaved`. */
export function HomeRegionSheet({ title, onRegionSaved, onClose }) {
  const { t } = useTranslation();
  const { homeRegion, updateSettings } = useAppStore('settings');

  function saveRegion(code) {
    updateSettings({ homeRegion: code });
    onClose();
    onRegionSaved?.();
  }

  return (
    <ModalSheet title={title ?? t('settings.homeRegion')} onClose={onClose}>
      <AppText variant="subtitle" color="textSecondary">
        {t('settings.homeRegionHint')}
      </AppText>
      <RegionGrid selectedRegion={homeRegion} onSelect={saveRegion} />
    </ModalSheet>
  );
}
