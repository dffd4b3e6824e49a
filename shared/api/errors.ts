export const ERROR_STATUS = {
  INVALID_INPUT: 400,
  UNAUTHENTICATED: 401,
  BAD_CREDENTIALS: 401,
  FORBIDDEN: 403,
  OWN_ITEM: 403,
  HANDED_OVER: 403,
  INVITATION_NEEDED: 403,
  NOT_FOUND: 404,
  CODE_NOT_FOUND: 404,
  EMAIL_TAKEN: 409,
  WHOSE_ACCOUNT: 409,
  ALREADY_MEMBER: 409,
  ALREADY_CLAIMED: 409,
  ALREADY_PURCHASED: 409,
  LAST_ADMIN: 409,
  LAST_PARENT: 409,
  LIST_NOT_SPARSE: 409,
  ALREADY_NUDGED: 409,
  LIMIT_REACHED: 409,
  TOO_LARGE: 413,
  TOO_MANY_REQUESTS: 429,
  INTERNAL: 500,
  UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorReply {
  error: {
    code: ErrorCode;
    /** Can be shown as it is. */
    message: string;
    /** `INVALID_INPUT`: a message by field. `ALREADY_MEMBER`: the `groupId`. `HANDED_OVER`: the `childId`. `WHOSE_ACCOUNT`: its `name` and `createdAt`. */
    details?: Record<string, string>;
  };
}
