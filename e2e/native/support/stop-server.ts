declare const stopServer: () => Promise<void>;

export default function stopServerForApp(): Promise<void> {
  return stopServer();
}
