const BEAT_MS = 1000;

interface PacedWork<Key> {
  start: (key: Key) => void;
  isUnderWay: (key: Key) => boolean;
}

/** Starts a key's work at once. Further calls within a second, or while it is under way, make one more start. */
export function createThrottle<Key>({ start, isUnderWay }: PacedWork<Key>): (key: Key) => void {
  const resting = new Set<Key>();
  const owed = new Set<Key>();

  function request(key: Key): void {
    if (resting.has(key)) return void owed.add(key);
    resting.add(key);
    start(key);
    setTimeout(endRest, BEAT_MS, key);
  }

  function endRest(key: Key): void {
    if (isUnderWay(key)) return void setTimeout(endRest, BEAT_MS, key);
    resting.delete(key);
    if (owed.delete(key)) request(key);
  }

  return request;
}
