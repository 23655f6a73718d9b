import { type ComponentType, useEffect, useState } from "react";

import { LoadingView } from "./EmptyView";

const LOAD_FAILURE = new Error("This part of the app couldn't be downloaded. Check your connection.");

/**
 * Components from a chunk of the web build that is fetched apart. Unlike `React.lazy`, one whose chunk is
 * already here draws at once, and a failed download can be tried again.
 */
export function lazyChunk<Chunk>(download: () => Promise<Chunk>) {
  let chunk: Chunk | undefined;
  const load = async () => (chunk ??= await download());

  function component<Props extends object>(pick: (loaded: Chunk) => ComponentType<Props>) {
    return function LazyComponent(props: Props) {
      const [loaded, setLoaded] = useState(() => chunk && { Component: pick(chunk) });
      const [error, setError] = useState<Error>();
      useEffect(() => {
        if (loaded || error) return;
        load().then(
          (arrived) => setLoaded({ Component: pick(arrived) }),
          () => setError(LOAD_FAILURE),
        );
      }, [loaded, error]);
      return loaded ? (
        <loaded.Component {...props} />
      ) : (
        <LoadingView error={error} onRetry={() => setError(undefined)} />
      );
    };
  }

  // A failure here is met again, and shown, by whichever component needs the chunk.
  return { component, preload: () => void load().catch(() => undefined) };
}
