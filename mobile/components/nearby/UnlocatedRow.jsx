import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../common/AppText.jsx';
import { Chevron } from '../common/Chevron.jsx';
import { Icon } from '../common/Icon.jsx';
import { ListRow } from '../common/ListRow.jsx';
import { ModalSheet } from '../common/ModalSheet.jsx';
import { InstitutionLinks } from './InstitutionLinks.jsx';

/** Counts the area's `institutions` that have no coordinates, and opens a sheet that lists them. */
export function UnlocatedRow({ institutions }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (institutions.length === 0) return null;

  return (
    <>
      <ListRow
        leading={<Icon name="help-circle-outline" color="secondary" />}
        title={t('nearby.unlocated', { count: institutions.length })}
        titleVariant="subtitle"
        trailing={<Chevron />}
        onPress={() => setIsSheetOpen(true)}
        isFlush
      />
      {isSheetOpen && (
        <ModalSheet title={t('nearby.unlocatedTitle')} onClose={() => setIsSheetOpen(false)}>
          <AppText variant="subtitle" color="textSecondary">
            {t('nearby.unlocatedHint')}
          </AppText>
          <InstitutionLinks institutions={institutions} />
        </ModalSheet>
      )}
    </>
  );
}
