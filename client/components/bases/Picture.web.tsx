import { useEffect, useState } from "react";

import type { PictureProps } from "./Picture";

function PlainPicture({ uri, label }: { uri: string; label: string }) {
  return (
    <img
      // A recycled row must not show its last picture while the next one loads.
      key={uri}
      src={uri}
      alt={label}
      draggable={false}
      className="invisible absolute inset-0 size-full object-cover"
      onLoad={({ currentTarget }) => currentTarget.classList.remove("invisible")}
    />
  );
}

/** An `img` cannot send headers, so this one is fetched first. */
function PrivatePicture({ source: { uri, headers }, label }: PictureProps) {
  const [blobUri, setBlobUri] = useState<string>();
  useEffect(() => {
    const leaving = new AbortController();
    fetch(uri, { headers, signal: leaving.signal })
      .then(async (response) => response.ok && setBlobUri(URL.createObjectURL(await response.blob())))
      .catch(() => undefined);
    return () => leaving.abort();
  }, [uri, headers]);
  useEffect(() => (blobUri ? () => URL.revokeObjectURL(blobUri) : undefined), [blobUri]);
  return blobUri && <PlainPicture uri={blobUri} label={label} />;
}

/** One plain element, which keeps expo-image out of the first map's download and makes a list's rows quicker. */
export function Picture({ source, label }: PictureProps) {
  return source.headers ? (
    <PrivatePicture key={source.uri} source={source} label={label} />
  ) : (
    <PlainPicture uri={source.uri} label={label} />
  );
}
