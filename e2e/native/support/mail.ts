import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { waitFor } from "@testing-library/react-native";
import { sharedServer } from "../../support/shared-server";

/** The token of the sign-in link that was mailed to an address. */
export const mailedToken = (address: string): Promise<string> =>
  waitFor(() => {
    const { outbox } = sharedServer();
    const mails = readdirSync(outbox).map((file) => readFileSync(join(outbox, file), "utf8"));
    // Long lines of a mail are wrapped with "=".
    const mail = mails.find((text) => text.includes(address))!.replace(/=\r?\n/g, "");
    return mail.match(/\/sign-in\/link#([\w-]+)/)![1]!;
  });
