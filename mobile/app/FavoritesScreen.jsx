import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { Footnote } from '../components/common/Footnote.jsx';
import { IconButton } from '../components/common/IconButton.jsx';
import { SectionHeading } from '../components/common/SectionHeading.jsx';
import { TextButton } from '../components/common/TextButton.jsx';
import { FavoriteRow } from '../components/favorites/FavoriteRow.jsx';
import { Banner } from '../components/feedback/Banner.jsx';
import { FullScreenState } from '../components/feedback/FullScreenState.jsx';
import { Screen } from '../components/navigation/Screen.jsx';
import { ScreenHeader } from '../components/navigation/ScreenHeader.jsx';
import { MIN_COMPARED_COUNT } from '../constants/favoriteLimits.js';
import { SCROLL_CONTENT_STYLE } from '../constants/layout.js';
import { useDatasetSync } from '../hooks/useDatasetSync.js';
import { useFavoriteSections } from '../hooks/useFavoriteSections.js';
import { useHasLargeText } from '../hooks/useHasLargeText.js';
import { useShareInstitutions } from '../hooks/useShareInstitutions.js';
import { useViewNavigation } from '../hooks/useViewNavigation.js';

const renderRow = ({ item }) => (
  <FavoriteRow favorite={item.favorite} institution={item.institution} />
);

function MissingDatasetBanner() {
  const { t } = useTranslation();
  const { status, isSyncing, refreshDataset } = useDatasetSync();
  if (status !== 'unavailable') return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      message={t('favorites.awaitingData')}
      action={{ title: t('common.retry'), isDisabled: isSyncing, onPress: refreshDataset }}
    />
  );
}

export function FavoritesScreen() {
  const { t } = useTranslation();
  const { openView, openTab } = useViewNavigation();
  const { sections, institutions } = useFavoriteSections();
  const shareInstitutions = useShareInstitutions();
  const hasLargeText = useHasLargeText();
  const compareButtonProps = {
    label: t('compare.open'),
    isDisabled: institutions.length < MIN_COMPARED_COUNT,
    onPress: () => openView('compare'),
  };

  if (sections.length === 0) {
    return (
      <Screen>
        <ScreenHeader title={t('tabs.favorites')} />
        <FullScreenState
          icon="star"
          badgeIcon="add"
          title={t('favorites.emptyTitle')}
          description={t('favorites.emptyHint')}
          action={{
            title: t('tabs.find'),
            label: t('favorites.findInstitutions'),
            icon: 'search',
            onPress: () => openTab('find'),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('tabs.favorites')}>
        {hasLargeText ? (
          <IconButton icon="git-compare-outline" {...compareButtonProps} />
        ) : (
          <TextButton title={t('compare.open')} {...compareButtonProps} />
        )}
        <IconButton
          icon="share-outline"
          label={t('favorites.shareList')}
          isDisabled={institutions.length === 0}
          onPress={() => shareInstitutions(institutions)}
        />
      </ScreenHeader>
      <SectionList
        sections={sections}
        renderItem={renderRow}
        renderSectionHeader={({ section }) => (
          <SectionHeading>{`${t(`kinds.${section.key}.title`)} · ${section.data.length}`}</SectionHeading>
        )}
        ListHeaderComponent={MissingDatasetBanner}
        ListFooterComponent={<Footnote isCentered>{t('favorites.swipeHint')}</Footnote>}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={SCROLL_CONTENT_STYLE}
      />
    </Screen>
  );
}
