const INTERVAL_MS = 1000;

interface ThrottledWork<Key> {
  start: (key: Key) => void;
  isUnderWay: (key: Key) => boolean;
}

/** Starts a key's work at once. Further calls within a second, or while it is under way, make one more start. */
export function createThrottle<Key>({ start, isUnderWay }: ThrottledWork<Key>): (key: Key) => void {
  const coolingDown = new Set<Key>();
  const pending = new Set<Key>();

  function request(key: Key): void {
    if (coolingDown.has(key)) return void pending.add(key);
    coolingDown.add(key);
    start(key);
    setTimeout(endCoolDown, INTERVAL_MS, key);
  }

  function endCoolDown(key: Key): void {
    if (isUnderWay(key)) return void setTimeout(endCoolDown, INTERVAL_MS, key);
    coolingDown.delete(key);
    if (pending.delete(key)) request(key);
  }

  return request;
}
