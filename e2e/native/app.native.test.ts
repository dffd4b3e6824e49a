// Jest loads the whole app afresh for each test file, so the files in app/ run as one.
import { readdirSync } from "node:fs";
import { describe, jest } from "@jest/globals";
// Loaded here, so that its hooks hold for every file.
import "./support";

const files = readdirSync(`${__dirname}/app`).filter((name) => /^\w.*\.tsx?$/.test(name));

describe.each(files)("%s", (file) => void jest.requireActual(`./app/${file}`));
