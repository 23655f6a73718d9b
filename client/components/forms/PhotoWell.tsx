import type { Deal } from "@student-deals/shared/contracts/shapes";
import { useMutation } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { twMerge } from "tailwind-merge";

import { palette } from "@/config";
import { toUploadableJpeg } from "@/services/photoEncoding";
import { type PhotoSource, pickPhoto, recoverPhoto } from "@/services/photoPicker";
import { failWith } from "@/services/photoProblems";

import { AppIcon } from "../bases/AppIcon";
import { Box } from "../bases/Box";
import { Button } from "../bases/Button";
import { Callout } from "../bases/Callout";
import { Field } from "../bases/Field";
import { DealPhoto } from "../cards/DealPhoto";

const SOURCES = [
  { source: "camera", label: "Camera", icon: "camera-outline" },
  { source: "library", label: "Library", icon: "images-outline" },
] as const;

/** Under way from the pick until the photo shows. The form cannot be sent meanwhile. */
export const PREPARING_PHOTO = ["preparingPhoto"];

interface PhotoWellProps {
  uri: string | null;
  /** Its photo shows until another is chosen. */
  posted?: Deal;
  error: string | undefined;
  onPick: (uri: string) => Promise<void>;
}

export function PhotoWell({ uri, posted, error, onPick }: PhotoWellProps) {
  const preparing = useMutation({
    mutationKey: PREPARING_PHOTO,
    mutationFn: async (picked: string) => {
      const photo = await toUploadableJpeg(picked);
      await onPick(photo.uri).catch(() => failWith("notSaved"));
      return photo;
    },
  });
  const prepare = preparing.mutate;
  const picking = useMutation({
    mutationFn: async (source: PhotoSource) => {
      const picked = await pickPhoto(source);
      if (picked) prepare(picked);
    },
  });
  useEffect(() => void recoverPhoto().then((taken) => taken && prepare(taken)), [prepare]);
  const problem = (picking.error ?? preparing.error)?.message ?? error;
  return (
    <Field label="Photo" error={problem}>
      <Box
        className={twMerge(
          "min-h-48 justify-end overflow-hidden rounded-xl border border-dashed border-muted/40 bg-page",
          problem && "border-danger",
        )}
      >
        <Box className="min-h-16 grow items-center justify-center">
          <AppIcon name="image-outline" size={48} color={palette.muted} />
        </Box>
        {uri ? (
          <Image
            source={{ uri }}
            accessibilityLabel="Your photo"
            cachePolicy="none"
            contentFit="cover"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          posted && <DealPhoto deal={posted} className="absolute inset-0" />
        )}
        <Box className="flex-row flex-wrap justify-center gap-2 p-3">
          {SOURCES.map(({ source, ...appearance }) => (
            <Button
              key={source}
              variant="outline"
              {...appearance}
              busy={(picking.isPending || preparing.isPending) && picking.variables === source}
              disabled={preparing.isPending && picking.variables !== source}
              onPress={() => picking.mutate(source)}
            />
          ))}
        </Box>
      </Box>
      {preparing.data?.isTooLong && (
        <Callout
          tone="warning"
          icon="crop-outline"
          text="This picture is so long that its text will blur. Crop it to the deal, and choose it again."
        />
      )}
    </Field>
  );
}
