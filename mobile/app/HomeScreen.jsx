import { INSTITUTION_KINDS } from '@baeumgil/core';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '../components/common/Card.jsx';
import { Chevron } from '../components/common/Chevron.jsx';
import { Icon } from '../components/common/Icon.jsx';
import { ListRow } from '../components/common/ListRow.jsx';
import { SectionHeading } from '../components/common/SectionHeading.jsx';
import { DatasetUnavailableState } from '../components/feedback/DatasetUnavailableState.jsx';
import { HomeHeader } from '../components/home/HomeHeader.jsx';
import { KindCard } from '../components/home/KindCard.jsx';
import { NoticeBanner } from '../components/home/NoticeBanner.jsx';
import { Screen } from '../components/navigation/Screen.jsx';
import { ScreenHeader } from '../components/navigation/ScreenHeader.jsx';
import { SCROLL_CONTENT_STYLE } from '../constants/layout.js';
import { useThemedStyles } from '../context/AppearanceProvider.jsx';
import { useAppStore } from '../context/StoresContext.js';
import { useIsViewVisible } from '../context/ViewContext.js';
import { useViewNavigation } from '../hooks/useViewNavigation.js';

export function HomeScreen() {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isVisible = useIsViewVisible();
  const { openView } = useViewNavigation();
  const isDatasetUnavailable = useAppStore('dataset', ({ status }) => status === 'unavailable');

  if (isDatasetUnavailable) {
    return (
      <Screen>
        <ScreenHeader title={t('common.appName')} />
        <DatasetUnavailableState />
      </Screen>
    );
  }

  return (
    <>
      {isVisible && <StatusBar style="light" />}
      <View style={styles.topBackground} />
      <ScrollView style={{ marginTop: insets.top }} contentContainerStyle={styles.scrollContent}>
        <HomeHeader />
        <View style={SCROLL_CONTENT_STYLE}>
          <NoticeBanner />
          <SectionHeading>{t('home.kindsHeading')}</SectionHeading>
          {INSTITUTION_KINDS.map((kind) => (
            <KindCard key={kind} kind={kind} />
          ))}
          <Card isMuted>
            <ListRow
              leading={<Icon name="compass-outline" size={24} />}
              title={t('guide.title')}
              subtitle={t('guide.summary')}
              trailing={<Chevron />}
              onPress={() => openView('guide')}
            />
          </Card>
        </View>
      </ScrollView>
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    // Shows behind the status bar, and above the header when iOS bounces the scroll view.
    topBackground: {
      position: 'absolute',
      width: '100%',
      height: '50%',
      backgroundColor: colors.headerBackground,
    },
    scrollContent: { flexGrow: 1, backgroundColor: colors.background },
  });
