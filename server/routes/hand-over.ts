import type { PinInput } from "@shared/api";
import { PIN_FORM, readPin } from "@shared/input/pin";
import { handOverSession, takeSessionBack } from "../services/hand-over";
import { route } from "./route";
import * as request from "./schemas/request";

const pinBody = request.body<PinInput>({ pin: request.typed(readPin, `${PIN_FORM}.`) });

export const handOverRoutes = [
  route(
    "POST /children/:id/hand-over",
    { summary: "Make this session my child's, until it is taken back", body: pinBody },
    (caller, { params, body }) => handOverSession(caller, params.id, body.pin),
  ),
  route(
    "POST /auth/take-back",
    { summary: "End a hand-over with its PIN", body: pinBody, forChild: true },
    (caller, { body }) => takeSessionBack(caller, body.pin),
  ),
];
