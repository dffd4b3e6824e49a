// A phone's screen reader follows the rows' places on the screen, so a plain view will do.
export { View as ListCell } from "react-native";
