import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { RADII, SCREEN_MARGIN } from '../../constants/layout.js';
import { useTheme, useThemedStyles } from '../../context/AppearanceProvider.jsx';
import { useAppStore } from '../../context/StoresContext.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useViewNavigation } from '../../hooks/useViewNavigation.js';
import { AppText } from '../common/AppText.jsx';
import { Heading } from '../common/Heading.jsx';
import { IconButton } from '../common/IconButton.jsx';

const WAVE_HEIGHT = 72;
// Below this window height, the tagline would push the three kinds off the first screen.
const MIN_TAGLINE_HEIGHT = 640;

function NoticesButton() {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { openView } = useViewNavigation();
  const count = useAppStore('notices', ({ notices }) => notices.filter(({ read }) => !read).length);
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        color="onHeader"
        label={count > 0 ? t('notices.titleWithUnreadCount', { count }) : t('notices.title')}
        onPress={() => openView('notices')}
      />
      {count > 0 && <View style={styles.unreadDot} />}
    </View>
  );
}

function PathMark() {
  const { colors } = useTheme();
  return (
    <Svg width={116} height={92}>
      <Path
        d="M8 92C18 72 34 78 54 75S96 70 98 46"
        fill="none"
        stroke={colors.onHeader}
        strokeOpacity={0.6}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray="2 8"
      />
      <Path
        d="M98 38C92 29 85 23 85 14A13 13 0 0 1 111 14C111 23 104 29 98 38Z"
        fill={colors.onHeader}
      />
      <Circle cx={98} cy={14} r={5} fill={colors.headerBackground} />
    </Svg>
  );
}

function Wave() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={WAVE_HEIGHT} viewBox="0 0 390 72" preserveAspectRatio="none">
      <Path d="M0 0H390V20C300 54 110 58 0 26Z" fill={colors.headerBackground} />
      <Path
        d="M0 38C110 68 300 64 390 33"
        fill="none"
        stroke={colors.primary}
        strokeOpacity={0.25}
        strokeWidth={1.5}
      />
    </Svg>
  );
}

/** The colored top of Home. Its wave extends below it, behind the element that follows. */
export function HomeHeader() {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { height } = useWindowDimensions();
  const hasTagline = !useHasLargeText() && height >= MIN_TAGLINE_HEIGHT;
  return (
    <View>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <Heading variant={hasTagline ? 'headline' : 'title'} weight="bold" color="onHeader">
            {t('common.appName')}
          </Heading>
          <NoticesButton />
        </View>
        {hasTagline && (
          <>
            <View aria-hidden style={styles.mark}>
              <PathMark />
            </View>
            <AppText variant="display" color="onHeader" style={styles.tagline}>
              {t('home.tagline')}
            </AppText>
          </>
        )}
      </View>
      <View aria-hidden style={styles.wave}>
        <Wave />
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    header: {
      paddingLeft: SCREEN_MARGIN,
      backgroundColor: colors.headerBackground,
    },
    titleRow: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingRight: 8,
      paddingVertical: 4,
    },
    tagline: { marginTop: 8, marginRight: 72, marginBottom: 24 },
    mark: { position: 'absolute', right: 36, bottom: 0 },
    // The 1 pt overlap hides the seam between the header and the wave.
    wave: { marginTop: -1, marginBottom: -WAVE_HEIGHT },
    unreadDot: {
      position: 'absolute',
      top: 10,
      right: 11,
      width: 12,
      height: 12,
      borderRadius: RADII.pill,
      borderWidth: 2,
      borderColor: colors.headerBackground,
      backgroundColor: colors.onHeader,
      pointerEvents: 'none',
    },
  });
