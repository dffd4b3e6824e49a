// The early script. The build writes it into the page, so it runs before the app has been downloaded. Keep it small.
import { explainFailedStart } from "./failedStart";
import { showKeptScreen, showReadyPage } from "./readyPage";

explainFailedStart();
showReadyPage();
showKeptScreen();
