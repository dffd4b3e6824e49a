/** Something that the person running the server can put right. Its message is printed without a stack. */
export class SetupError extends Error {}
