import { formatArea, getInstitution } from '@baeumgil/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText.jsx';
import { Footnote } from '../components/common/Footnote.jsx';
import { Heading } from '../components/common/Heading.jsx';
import { RowGroup } from '../components/common/RowGroup.jsx';
import { SectionHeading } from '../components/common/SectionHeading.jsx';
import { ActionTiles } from '../components/details/ActionTiles.jsx';
import { COVER_HEIGHT, DetailsCover } from '../components/details/DetailsCover.jsx';
import { DetailsTopBar } from '../components/details/DetailsTopBar.jsx';
import { FieldRow } from '../components/details/FieldRow.jsx';
import { NoteCard } from '../components/details/NoteCard.jsx';
import { CallableRow } from '../components/institution/CallableRow.jsx';
import { CallButton } from '../components/institution/CallButton.jsx';
import { DistrictCenters } from '../components/institution/DistrictCenters.jsx';
import { LocationLine } from '../components/institution/LocationLine.jsx';
import { KIND_APPEARANCES } from '../constants/kindAppearances.js';
import { RADII, SCREEN_MARGIN, SCROLL_CONTENT_STYLE } from '../constants/layout.js';
import { useThemedStyles } from '../context/AppearanceProvider.jsx';
import { formatDate } from '../helpers/dateText.js';
import { formatField, listFieldNames } from '../helpers/institutionFields.js';
import { formatOwnership } from '../helpers/institutionText.js';
import { joinVisibleParts } from '../helpers/joinParts.js';
import { useSearchIndex } from '../hooks/useSearchIndex.js';
import { useViewNavigation } from '../hooks/useViewNavigation.js';

export function DetailsScreen({ institution: openedInstitution }) {
  const { t, i18n } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { openView } = useViewNavigation();
  const [isScrolledPastCover, setIsScrolledPastCover] = useState(false);
  // A hosted search result may not be in the local dataset yet.
  const institution = getInstitution(useSearchIndex(), openedInstitution.id) ?? openedInstitution;
  const { id, kind, name, region, district, updatedAt } = institution;
  const openMap = () => openView('institutionMap', { institution });

  return (
    <>
      <DetailsTopBar title={name} isSolid={isScrolledPastCover} />
      <ScrollView
        onScroll={({ nativeEvent }) =>
          setIsScrolledPastCover(nativeEvent.contentOffset.y > COVER_HEIGHT / 2)
        }
        scrollEventThrottle={16}
      >
        <DetailsCover institution={institution} onOpenMap={openMap} />
        <View style={styles.content}>
          <View style={styles.title}>
            <AppText variant="caption" weight="semiBold" color={KIND_APPEARANCES[kind].tone}>
              {joinVisibleParts([t(`kinds.${kind}.name`), formatOwnership(t, institution)])}
            </AppText>
            <Heading variant="display">{name}</Heading>
            <LocationLine institution={institution} addressText={formatArea(institution)} />
          </View>
          <CallButton institution={institution} />
          <ActionTiles institution={institution} onOpenMap={openMap} />
          <RowGroup>
            {listFieldNames([kind]).map((fieldName) => (
              <FieldRow key={fieldName} field={formatField(t, institution, fieldName)} />
            ))}
          </RowGroup>
          <Footnote isCentered>
            {t('details.updatedAt', { date: formatDate(i18n, updatedAt, 'date') })}
          </Footnote>
          <NoteCard institutionId={id} />
          {kind !== 'center' && (
            <>
              <SectionHeading>
                {t('details.districtCenters', { area: formatArea(institution) })}
              </SectionHeading>
              <DistrictCenters region={region} district={district} CenterComponent={CallableRow} />
            </>
          )}
        </View>
      </ScrollView>
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    content: {
      ...SCROLL_CONTENT_STYLE,
      paddingTop: SCREEN_MARGIN,
      borderTopLeftRadius: RADII.extraLarge,
      borderTopRightRadius: RADII.extraLarge,
      backgroundColor: colors.background,
    },
    title: { gap: 2, marginBottom: 4 },
  });
