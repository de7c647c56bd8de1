import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '../../constants/typography.js';
import { FocusScope } from '../../context/FocusScope.jsx';
import { formatShortAddress } from '../../helpers/institutionText.js';
import { useViewNavigation } from '../../hooks/useViewNavigation.js';
import { Button } from '../common/Button.jsx';
import { Chevron } from '../common/Chevron.jsx';
import { Heading } from '../common/Heading.jsx';
import { IconButton } from '../common/IconButton.jsx';
import { WrappingRow } from '../common/WrappingRow.jsx';
import { CallButton } from '../institution/CallButton.jsx';
import { CompactInstitutionRow } from '../institution/CompactInstitutionRow.jsx';
import { FavoriteStar } from '../institution/FavoriteStar.jsx';
import { InstitutionTags } from '../institution/InstitutionTags.jsx';
import { LocationLine } from '../institution/LocationLine.jsx';
import { MapPanel } from '../map/MapPanel.jsx';
import { useBackOverride } from '../../hooks/useBackOverride.js';

function InstitutionPreview({ institution }) {
  const { t } = useTranslation();
  const { openDetails } = useViewNavigation();
  return (
    <>
      <LocationLine institution={institution} addressText={formatShortAddress(institution)} />
      <InstitutionTags institution={institution} />
      <WrappingRow style={styles.actions}>
        <CallButton institution={institution} variant="tonal" style={styles.action} />
        <Button
          title={t('actions.details')}
          onPress={() => openDetails(institution)}
          style={styles.mainAction}
        />
      </WrappingRow>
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
          institutions.map((institution) => (
            <CompactInstitutionRow
              key={institution.id}
              institution={institution}
              trailing={<Chevron />}
              onPress={() => setChosenId(institution.id)}
              isFlush
            />
          ))
        )}
      </MapPanel>
    </FocusScope>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  actions: { rowGap: 8, marginTop: 12 },
  action: { flexGrow: 1 },
  mainAction: { flexGrow: 3 },
});
