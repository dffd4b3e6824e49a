export { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
export { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
export { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
