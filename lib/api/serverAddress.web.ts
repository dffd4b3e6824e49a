/** The server that serves the web app also answers its requests. */
export const serverAddress = (): string => window.location.origin;
