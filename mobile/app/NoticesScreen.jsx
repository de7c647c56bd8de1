import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl } from 'react-native';

import { TextButton } from '../components/common/TextButton.jsx';
import { Screen } from '../components/navigation/Screen.jsx';
import { ScreenHeader } from '../components/navigation/ScreenHeader.jsx';
import { EmptyNotices } from '../components/notices/EmptyNotices.jsx';
import { NoticeRow } from '../components/notices/NoticeRow.jsx';
import { SCROLL_CONTENT_STYLE } from '../constants/layout.js';
import { useTheme } from '../context/AppearanceProvider.jsx';
import { useAppStore } from '../context/StoresContext.js';
import { useNoticeRefresh } from '../hooks/useNoticeRefresh.js';

const renderRow = ({ item }) => <NoticeRow notice={item} />;

export function NoticesScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { notices, markAllNoticesRead } = useAppStore('notices');
  const { isRefreshing, refreshNotices } = useNoticeRefresh();
  const hasNotices = notices.length > 0;

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshNotices}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
  // The alternative to pulling, for users who cannot make that gesture.
  const refreshButton = (
    <TextButton title={t('notices.refresh')} isDisabled={isRefreshing} onPress={refreshNotices} />
  );

  return (
    <Screen>
      <ScreenHeader title={t('notices.title')}>
        {hasNotices && (
          <TextButton
            title={t('notices.markAllRead')}
            isInBar
            isDisabled={notices.every(({ read }) => read)}
            onPress={markAllNoticesRead}
          />
        )}
      </ScreenHeader>
      <FlatList
        testID="notice-list"
        data={notices}
        renderItem={renderRow}
        refreshControl={refreshControl}
        ListEmptyComponent={<EmptyNotices isRefreshing={isRefreshing} onRefresh={refreshNotices} />}
        ListFooterComponent={hasNotices ? refreshButton : null}
        contentContainerStyle={SCROLL_CONTENT_STYLE}
      />
    </Screen>
  );
}
