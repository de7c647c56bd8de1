import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '../../constants/typography.js';
import { FocusScope } from '../../context/FocusScope.jsx';
import { formatShortAddress, listTagTexts } from '../../helpers/institutionText.js';
import { useBackOverride } from '../../hooks/useBackOverride.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { Heading } from '../common/Heading.jsx';
import { IconButton } from '../common/IconButton.jsx';
import { FavoriteStar } from '../institution/FavoriteStar.jsx';
import { InstitutionActions } from '../institution/InstitutionActions.jsx';
import { InstitutionTags } from '../institution/InstitutionTags.jsx';
import { LocationLine } from '../institution/LocationLine.jsx';
import { MapPanel } from '../map/MapPanel.jsx';
import { InstitutionLinks } from './InstitutionLinks.jsx';

function InstitutionPreview({ institution }) {
  const { t } = useTranslation();
  // Large text makes the sheet scroll, so the actions come first.
  const hasLargeText = useHasLargeText();
  const actions = <InstitutionActions institution={institution} mainAction="details" />;
  return (
    <>
      {hasLargeText && actions}
      <LocationLine institution={institution} addressText={formatShortAddress(institution)} />
      <InstitutionTags kind={institution.kind} {...listTagTexts(t, institution)} />
      {!hasLargeText && actions}
    </>
  );
}

/** The sheet of a tapped marker. Several `institutions` at one point start with a chooser. */
export function MarkerPanel({ institutions, onClose }) {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState(institutions.length === 1 ? institutions[0].id : null);
  const chosenInstitution = institutions.find(({ id }) => id === chosenId);
  useBackOverride(onClose);

  const header = (
    <>
      <Heading
        variant="headline"
        weight="bold"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {chosenInstitution?.name ?? t('nearby.sharedPoint', { count: institutions.length })}
      </Heading>
      {chosenInstitution && <FavoriteStar institution={chosenInstitution} />}
      <IconButton icon="close" color="outline" label={t('common.close')} onPress={onClose} />
    </>
  );

  return (
    <FocusScope key={chosenId}>
      <MapPanel header={header} onClose={onClose}>
        {chosenInstitution ? (
          <InstitutionPreview institution={chosenInstitution} />
        ) : (
          <InstitutionLinks institutions={institutions} onSelect={({ id }) => setChosenId(id)} />
        )}
      </MapPanel>
    </FocusScope>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
