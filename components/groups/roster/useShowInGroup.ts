import { useNavigation } from "expo-router";
import { CommonActions } from "expo-router/react-navigation";

/**
 * Opens a list beside the group, or closes it. As on a phone, the group by itself lies beneath an open list,
 * so that the browser's or the system's Back leads there. It is slipped underneath: a push would redraw the
 * people and lose their scroll position.
 */
export function useShowInGroup(): (personId: string | undefined) => void {
  const navigation = useNavigation();
  return (person) => {
    const state = navigation.getState();
    const top = state?.routes.at(-1);
    if (!state || !top) return;
    const showing = (shown: string | undefined): typeof top => ({
      ...top,
      path: undefined,
      params: { ...top.params, person: shown },
    });
    const routes = state.routes.slice(0, -1);
    const beneath = routes.at(-1)?.name === top.name ? routes.pop() : undefined;
    if (person) routes.push(beneath ?? { ...showing(undefined), key: `${top.key}-alone` });
    routes.push(showing(person));
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  };
}
