// Jest loads the whole app afresh for each test file, so the files in app/ run as one.
import { readdirSync } from "node:fs";
import { describe, jest } from "@jest/globals";
// Loaded here, so that its hooks hold for every file.
import "./support";

describe.each(readdirSync(`${__dirname}/app`))("%s", (file) => void jest.requireActual(`./app/${file}`));
