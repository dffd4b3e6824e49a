// One download for every screen that draws wishes. Metro would move what two downloads share into the first.
export { ListPane } from "./ListPane";
export { ReceivedList } from "./ReceivedList";
