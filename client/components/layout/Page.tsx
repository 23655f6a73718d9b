import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { twMerge } from "tailwind-merge";

import { AppText } from "../bases/AppText";
import { Box } from "../bases/Box";
import { DeferredMount } from "../bases/DeferredMount";
import { TopBar } from "../header/TopBar";

/** On the web other tabs and covered screens stay in the document, where the keyboard could reach them. */
export function ScreenBackground({ isWhite = false, children }: { isWhite?: boolean; children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <Box
      aria-hidden={!isFocused}
      className={twMerge("flex-1 bg-page", isWhite && "bg-card", !isFocused && "web:covered")}
    >
      {children}
    </Box>
  );
}

interface PageProps {
  title: string;
  isTab?: boolean;
  /** For forms, whose fields are grey. */
  isWhite?: boolean;
  children: ReactNode;
}

export function Page({ title, isTab = false, isWhite, children }: PageProps) {
  return (
    <ScreenBackground isWhite={isWhite}>
      <TopBar hasBack={!isTab}>
        <AppText variant="banner" level={1} limitScaling numberOfLines={2} className="flex-1 text-card">
          {title}
        </AppText>
      </TopBar>
      <DeferredMount>{children}</DeferredMount>
    </ScreenBackground>
  );
}
