import { useState } from "react";

/** The value, or the last one that there was. So a form follows its record, and outlasts its deletion. */
export function useLatest<T>(value: T | undefined): T | undefined {
  const [last, setLast] = useState(value);
  if (value !== undefined && value !== last) setLast(value);
  return value ?? last;
}
