import { router } from "expo-router";
import { Tabs, type BottomTabNavigationOptions } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "@/components/ui/Icon";
import { ScreenEdges } from "@/components/ui/ScreenFrame";
import { useIsShort, useIsWide } from "@/components/ui/screenSize";
import { SPACE, WIDTH } from "@/constants/metrics";
import { TYPE } from "@/constants/typography";
import { usePalette } from "@/context/appearance";
import { usePendingRedirect } from "@/hooks/ui/usePendingRedirect";
import { leaveToastsBehind } from "@/lib/ui/toast";

const BAR_HEIGHT = 58;

const tabOptions = (title: string, icon: IconName, chosenIcon: IconName): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused, color }) => <Icon name={focused ? chosenIcon : icon} size={24} color={color} />,
});

export default function MainTabs(): ReactNode {
  const palette = usePalette();
  const wide = useIsWide();
  const short = useIsShort();
  const insets = useSafeAreaInsets();
  usePendingRedirect();

  const placement: BottomTabNavigationOptions = wide
    ? {
        tabBarPosition: "left",
        tabBarVariant: "material",
        tabBarActiveBackgroundColor: palette.tint.accent,
        // Five items must fit the height of a phone on its side.
        tabBarItemStyle: short && { marginVertical: 0 },
        tabBarStyle: {
          width: WIDTH.rail + insets.left,
          paddingTop: insets.top + SPACE.md,
          paddingStart: insets.left + SPACE.sm,
          paddingEnd: SPACE.sm,
        },
      }
    : { tabBarStyle: { height: BAR_HEIGHT + insets.bottom } };

  return (
    <ScreenEdges value={wide ? ["top", "right", "bottom"] : ["top", "right", "left"]}>
      <Tabs
        // Otherwise a step into the first tab, as from My claims to a list, overwrites the browser's history.
        backBehavior={Platform.OS === "web" ? "fullHistory" : "firstRoute"}
        screenListeners={({ navigation, route }) => ({
          blur: () => {
            // A form that opens over the tab blurs it too.
            const { routes, index } = navigation.getState();
            if (routes[index]?.key !== route.key) leaveToastsBehind();
          },
        })}
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: palette.accent,
          tabBarInactiveTintColor: palette.muted,
          tabBarLabelPosition: "below-icon",
          // On the smallest phones "My claims" needs its tab's padding too.
          tabBarLabelStyle: { ...TYPE.tab, maxWidth: "120%" },
          // The bar has one height and five labels; larger ones would be cut off.
          tabBarAllowFontScaling: false,
          ...placement,
        }}
      >
        <Tabs.Screen
          name="(home)"
          options={tabOptions("Groups", "people-outline", "people")}
          listeners={({ navigation }) => ({
            // A group opened by link has no Groups screen beneath it to pop back to.
            tabPress: (event) => {
              if (!navigation.isFocused()) return;
              event.preventDefault();
              router.dismissTo("/");
            },
          })}
        />
        <Tabs.Screen name="my-list" options={tabOptions("My list", "gift-outline", "gift")} />
        <Tabs.Screen name="claims" options={tabOptions("My claims", "bag-check-outline", "bag-check")} />
        <Tabs.Screen name="events" options={tabOptions("Events", "calendar-outline", "calendar")} />
        <Tabs.Screen name="settings" options={tabOptions("Settings", "settings-outline", "settings")} />
      </Tabs>
    </ScreenEdges>
  );
}
