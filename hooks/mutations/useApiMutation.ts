import type { ChangeKey } from "@shared/api";
import { onlineManager, useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { failedWith } from "@/lib/api/failure";
import { createKeyedSender } from "@/lib/api/idempotencyKeys";
import { holdRefetches, refetchChanged } from "@/lib/api/queryCache";
import { showFailure } from "@/lib/ui/toast";

interface MutationRecipe<Input, Result> {
  /** `key` is for `http.create`; it stays the same while the same input is retried. */
  request: (input: Input, key: string) => Promise<Result>;
  /** What to fetch again afterwards. Also after a failure, which often means that the screen was stale. */
  changes?: ChangeKey[] | ((input: NoInfer<Input>) => ChangeKey[]);
  /** Changes the cache at once, and returns what undoes that. */
  optimistic?: (input: Input) => () => void;
  onDone?: (result: Result, input: Input) => void | Promise<void>;
}

export interface ApiMutation<Input, Result = void> {
  /** For forms, which show a failure themselves: it throws. */
  send: (input: Input) => Promise<Result>;
  /** For buttons: a failure becomes a toast, with Retry where that could help. */
  attempt: (input: Input, onDone?: (result: Result) => void) => void;
  isPending: boolean;
  /** The input of the latest call, while it is under way. */
  pendingInput: Input | undefined;
}

/** One kind of write to the server. */
export function useApiMutation<Input = void, Result = void>(
  recipe: MutationRecipe<Input, Result>,
): ApiMutation<Input, Result> {
  const { request, changes = [], optimistic, onDone } = recipe;
  const [sendKeyed] = useState(createKeyedSender);

  const { mutateAsync, isPending, variables } = useMutation({
    // Optimistic writes can be fired faster than they are answered, and must arrive in order.
    scope: optimistic && { id: "optimistic" },
    mutationFn: (input: Input) => sendKeyed(input, (key) => request(input, key)),
    onMutate: (input) =>
      optimistic && onlineManager.isOnline()
        ? { undo: optimistic(input), release: holdRefetches() }
        : undefined,
    onSuccess: (result, input) => onDone?.(result, input),
    onSettled: (_result, error, input, applied) => {
      if (error) applied?.undo();
      if (!failedWith(error, "OFFLINE", "INVALID_INPUT", "CANCELLED", "UNAUTHENTICATED"))
        refetchChanged(typeof changes === "function" ? changes(input) : changes);
      applied?.release();
    },
  });

  function attempt(input: Input, afterwards?: (result: Result) => void): void {
    mutateAsync(input).then(afterwards, (error: unknown) =>
      showFailure(error, () => attempt(input, afterwards)),
    );
  }

  return { send: mutateAsync, attempt, isPending, pendingInput: isPending ? variables : undefined };
}
