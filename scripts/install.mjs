import { installDependencies } from "./lib/dependencies.mjs";

installDependencies();
