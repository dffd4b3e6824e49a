import { useEffect } from "react";
import { useMe } from "@/context/session";
import { keepScreensIn } from "@/lib/device/keepScreens";
import { currentAccountStorage } from "@/lib/session/accountStorage";

export function useKeptScreens(): void {
  const myId = useMe().id;
  useEffect(() => {
    const storage = currentAccountStorage();
    if (storage) return keepScreensIn(storage);
  }, [myId]);
}
