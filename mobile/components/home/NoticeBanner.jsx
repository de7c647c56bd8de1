import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../context/StoresContext.js';
import { formatRecentDate } from '../../helpers/dateText.js';
import { joinSpokenParts, joinVisibleParts } from '../../helpers/joinParts.js';
import { useViewNavigation } from '../../hooks/useViewNavigation.js';
import { HomeRegionSheet } from '../area/HomeRegionSheet.jsx';
import { AppText } from '../common/AppText.jsx';
import { Card } from '../common/Card.jsx';
import { Chevron } from '../common/Chevron.jsx';
import { Icon } from '../common/Icon.jsx';
import { Touchable } from '../common/Touchable.jsx';
import { UnreadDot } from '../notices/UnreadDot.jsx';

function getBannerContent(i18n, homeRegion, notice) {
  if (!homeRegion)
    return { caption: i18n.t('home.localNotices'), title: i18n.t('home.pickRegion') };
  const regionName = i18n.t(`regions.${homeRegion}`);
  if (!notice) return { caption: regionName, title: i18n.t('home.noRegionalNotice') };
  return {
    caption: joinVisibleParts([regionName, formatRecentDate(i18n, notice.sentAt)]),
    title: notice.title,
    isUnread: !notice.read,
  };
}

/** Shows the home region's latest notice, or offers the region picker while there is no region. */
export function NoticeBanner() {
  const { t, i18n } = useTranslation();
  const { openView } = useViewNavigation();
  const [isRegionSheetOpen, setIsRegionSheetOpen] = useState(false);
  const homeRegion = useAppStore('settings', (settings) => settings.homeRegion);
  const latestNotice = useAppStore('notices', ({ notices }) =>
    notices.find(({ source, region }) => source === 'region' && region === homeRegion),
  );
  const { caption, title, isUnread } = getBannerContent(i18n, homeRegion, latestNotice);

  return (
    <Card>
      <Touchable
        label={joinSpokenParts([title, caption, isUnread && t('notices.unread')])}
        onPress={() => (homeRegion ? openView('notices') : setIsRegionSheetOpen(true))}
        style={styles.banner}
      >
        <Icon name="megaphone" color="primary" />
        <View style={styles.text}>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
          <AppText weight="semiBold" numberOfLines={3}>
            {title}
          </AppText>
        </View>
        {isUnread && <UnreadDot />}
        <Chevron />
      </Touchable>
      {isRegionSheetOpen && <HomeRegionSheet onClose={() => setIsRegionSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  text: { flex: 1 },
});
