import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { Toasts } from '../components/feedback/Toasts.jsx';
import { TabBar } from '../components/navigation/TabBar.jsx';
import { ViewStack } from '../components/navigation/ViewStack.jsx';
import { TABS } from '../constants/tabs.js';
import { useTheme, useThemedStyles } from '../context/AppearanceProvider.jsx';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible.js';
import { useNotificationTap } from '../hooks/useNotificationTap.js';
import { useStorageToasts } from '../hooks/useStorageToasts.js';
import { SCREENS } from './screens.js';

const Tabs = createBottomTabNavigator();

function TabContent({ route }) {
  return <ViewStack tabName={route.name} screens={SCREENS} />;
}

export function TabNavigator() {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useThemedStyles(createStyles);
  const tabNavigationRef = useNavigationContainerRef();
  const [isNavigatorReady, setIsNavigatorReady] = useState(false);
  const [tabBarHeight, setTabBarHeight] = useState(0);
  const isKeyboardVisible = useIsKeyboardVisible();
  useNotificationTap(tabNavigationRef, isNavigatorReady);
  useStorageToasts();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.background}>
      <View style={styles.background}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <NavigationContainer ref={tabNavigationRef} onReady={() => setIsNavigatorReady(true)}>
          <Tabs.Navigator
            screenOptions={{ headerShown: false, sceneStyle: styles.background }}
            tabBar={(tabBarProps) =>
              !isKeyboardVisible && <TabBar {...tabBarProps} onHeightChange={setTabBarHeight} />
            }
          >
            {Object.keys(TABS).map((name) => (
              <Tabs.Screen
                key={name}
                name={name}
                component={TabContent}
                options={{ title: t(`tabs.${name}`) }}
              />
            ))}
          </Tabs.Navigator>
        </NavigationContainer>
        <Toasts bottomOffset={isKeyboardVisible ? 0 : tabBarHeight} />
      </View>
    </KeyboardAvoidingView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    background: { flex: 1, backgroundColor: colors.background },
  });
