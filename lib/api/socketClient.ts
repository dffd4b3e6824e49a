// On the web this is a download of its own, which the first screen does not wait for.
export { io } from "socket.io-client";
