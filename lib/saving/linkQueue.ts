import { isTemporary } from "../api/failure";
import { createStore, type Store } from "../utils/store";

/** The server allows one person four, which leaves room for a second device. */
const AT_ONCE = 2;
/** Together they outlast the server's limit on fetches, which a long import can reach. */
const PAUSES_MS = [2000, 15_000, 60_000, 180_000, 360_000];

export interface LinkJob {
  itemId: string;
  run: () => Promise<unknown>;
}

export interface LinkQueue {
  /** The newest go first, so that a pasted link never waits for an import. */
  add: (jobs: LinkJob[]) => void;
  /** The items whose links are still to be read. */
  pending: Store<string[]>;
}

const pauseFor = (ms: number): Promise<void> => new Promise((resume) => setTimeout(resume, ms));

/** Nobody asked for this work, so a failure is retried quietly and then dropped. */
export function createLinkQueue(pause: (ms: number) => Promise<void> = pauseFor): LinkQueue {
  const waiting: LinkJob[] = [];
  const running = new Set<LinkJob>();
  const pending = createStore<string[]>([]);

  async function persist({ run }: LinkJob): Promise<unknown> {
    for (const ms of PAUSES_MS) {
      try {
        return await run();
      } catch (error) {
        if (!isTemporary(error)) throw error;
        await pause(ms);
      }
    }
    return run();
  }

  function advance(): void {
    for (const job of waiting.splice(0, AT_ONCE - running.size)) {
      running.add(job);
      const finish = (): void => {
        running.delete(job);
        advance();
      };
      persist(job).then(finish, finish);
    }
    pending.set([...running, ...waiting].map(({ itemId }) => itemId));
  }

  return {
    pending,
    add(jobs) {
      waiting.unshift(...jobs);
      advance();
    },
  };
}
