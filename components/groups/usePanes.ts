// On Groups and in a group, an open list is the same screen with `?person=`. In the stack it always lies on a
// twin without it, so that a rotation needs no navigation and every kind of Back leads to the people.
import { router, useFocusEffect, useNavigation, type Href } from "expo-router";
import { CommonActions, useRoute } from "expo-router/react-navigation";
import { useCallback } from "react";
import { useIsWide } from "@/components/ui/screenSize";
import { ScrollMemory } from "@/components/ui/useScrollPlace";

interface PaneMemories {
  people: ScrollMemory;
  resting: ScrollMemory;
}

type StackRoute = { name: string; params?: { groupId?: string; person?: string } };

const TWIN_SUFFIX = "-twin";
const memoriesByScreen = new Map<string, PaneMemories>();

/** Where both panes were scrolled to. A screen and the twin that was slipped beneath it share them. */
export function usePaneMemories(): PaneMemories {
  const screen = useRoute().key.replace(TWIN_SUFFIX, "");
  const memories = memoriesByScreen.get(screen) ?? {
    people: new ScrollMemory(),
    resting: new ScrollMemory(),
  };
  memoriesByScreen.set(screen, memories);
  return memories;
}

function liesOnTwin(routes: readonly StackRoute[] = []): boolean {
  const [beneath, top] = [routes.at(-2), routes.at(-1)];
  return (
    beneath !== undefined && beneath.name === top?.name && beneath.params?.groupId === top.params?.groupId
  );
}

/** Changes the second pane in place. A push would draw the people anew, so the twin is slipped beneath. */
export function useShowBeside(): (personId: string | undefined) => void {
  const navigation = useNavigation();
  return useCallback(
    (person) => {
      const state = navigation.getState();
      const top = state?.routes.at(-1);
      if (!state || !top) return;
      const showing = (shown: string | undefined): typeof top => ({
        ...top,
        path: undefined,
        params: { ...top.params, person: shown },
      });
      const routes = state.routes.slice(0, -1);
      const beneath = liesOnTwin(state.routes) ? routes.pop() : undefined;
      const twinKey = top.key.endsWith(TWIN_SUFFIX)
        ? top.key.replace(TWIN_SUFFIX, "")
        : top.key + TWIN_SUFFIX;
      if (person) routes.push(beneath ?? { ...showing(undefined), key: twinKey });
      routes.push(showing(person));
      navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
    },
    [navigation],
  );
}

/** Closes a list that covers the people. One that was opened by link has no twin to go back to. */
export function useCloseList(): () => void {
  const navigation = useNavigation();
  return () =>
    liesOnTwin(navigation.getState()?.routes) ? router.back() : router.setParams({ person: undefined });
}

/** A step back to Groups from further in closes the list in place. Its twin would then cost an extra Back. */
export function useDropSpareTwin(): void {
  const navigation = useNavigation();
  const showBeside = useShowBeside();
  const person = useRoute<StackRoute & { key: string }>().params?.person;
  useFocusEffect(
    useCallback(() => {
      if (!person && liesOnTwin(navigation.getState()?.routes)) showBeside(undefined);
    }, [navigation, person, showBeside]),
  );
}

/** Opens someone's list: beside the people where there is room, and otherwise over them. */
export function useOpenList(addressOf: (personId: string) => Href): (personId: string) => void {
  const showBeside = useShowBeside();
  return useIsWide() ? showBeside : (personId) => router.push(addressOf(personId));
}
