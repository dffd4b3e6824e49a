import { useQuery } from "@tanstack/react-query";

/**
 * Code that the web app downloads when it is needed, and can do without meanwhile. Unlike with `lazy`, a failed
 * download breaks no screen: it is tried again, also once the app is back online.
 */
export function useDownload<Module>(name: string, download: () => Promise<Module>): Module | undefined {
  return useQuery({
    queryKey: ["download", name],
    queryFn: download,
    staleTime: "static",
    networkMode: "offlineFirst",
    retry: true,
  }).data;
}
