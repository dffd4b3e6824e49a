import type { ChangeKey } from "@shared/api";
import { onlineManager, useMutation, useMutationState } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import { failedWith } from "@/lib/api/failure";
import { createKeyedSender } from "@/lib/api/idempotencyKeys";
import { holdRefetches, refetchChanged } from "@/lib/api/queryCache";
import { showFailure } from "@/lib/ui/toast";

interface Call<Input> {
  input: Input;
  key?: string;
}

interface MutationRecipe<Input, Result> {
  /** Lets any screen show its progress, with `usePendingInputs`. */
  name?: string;
  /** `key` is the `idempotencyKey` of a creation; it stays the same while the same input is retried. */
  request: (input: Input, key: string) => Promise<Result>;
  /** What to fetch again afterwards. Also after a failure, which often means that the screen was stale. */
  changes?: ChangeKey[] | ((input: NoInfer<Input>) => ChangeKey[]);
  /** Changes the cache at once, and returns what undoes that. */
  optimistic?: (input: Input) => () => void;
  onDone?: (result: Result, input: Input) => void | Promise<void>;
}

export interface ApiMutation<Input, Result = void> {
  /** For forms, which show a failure themselves and may bring their own key: it throws. */
  send: (input: Input, key?: string) => Promise<Result>;
  /** For buttons: a failure becomes a toast, with Retry where that could help. */
  attempt: (input: Input, onDone?: (result: Result) => void) => void;
  isPending: boolean;
  /** The latest call is under way or has succeeded, so leaving loses nothing of it. */
  isSent: boolean;
  /** The input of the latest call, while it is under way. */
  pendingInput: Input | undefined;
}

/** One kind of write to the server. */
export function useApiMutation<Input = void, Result = void>(
  recipe: MutationRecipe<Input, Result>,
): ApiMutation<Input, Result> {
  const { name, request, changes = [], optimistic, onDone } = recipe;
  const [sendKeyed] = useState(createKeyedSender);

  const { mutateAsync, isPending, isSuccess, variables } = useMutation({
    // Optimistic writes can be fired faster than they are answered, and must arrive in order.
    scope: optimistic && { id: "optimistic" },
    mutationKey: name ? [name] : undefined,
    mutationFn: ({ input, key }: Call<Input>) =>
      key ? request(input, key) : sendKeyed(input, (ownKey) => request(input, ownKey)),
    onMutate: ({ input }) =>
      optimistic && onlineManager.isOnline()
        ? { undo: optimistic(input), release: holdRefetches() }
        : undefined,
    onSuccess: (result, { input }) => onDone?.(result, input),
    onSettled: (_result, error, { input }, applied) => {
      if (error) applied?.undo();
      if (!failedWith(error, "OFFLINE", "INVALID_INPUT", "CANCELLED", "UNAUTHENTICATED"))
        refetchChanged(typeof changes === "function" ? changes(input) : changes);
      applied?.release();
    },
  });

  const send = useCallback((input: Input, key?: string) => mutateAsync({ input, key }), [mutateAsync]);

  function attempt(input: Input, afterwards?: (result: Result) => void): void {
    send(input).then(afterwards, (error: unknown) => showFailure(error, () => attempt(input, afterwards)));
  }

  return {
    send,
    attempt,
    isPending,
    isSent: isPending || isSuccess,
    pendingInput: isPending ? variables.input : undefined,
  };
}

/** The inputs of the named writes that are under way, whichever screen began them. */
export const usePendingInputs = <Input>(name: string): Input[] =>
  useMutationState({
    filters: { mutationKey: [name], status: "pending" },
    select: ({ state }) => (state.variables as Call<Input>).input,
  });
