// The phone app's entry. A background task must be defined even when the system starts no screen.
import "expo-router/entry";
import "./lib/push/backgroundRefresh";
import { startCrashReports } from "./lib/device/crashReports";

startCrashReports();
