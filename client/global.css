@tailwind base;
@tailwind components;
@tailwind utilities;

/* What React Native gives a View and a Text, for their plain twins. */
@layer components {
  .box {
    @apply relative z-0 flex min-h-0 min-w-0 shrink-0 flex-col content-start items-stretch;
  }

  .plain-text {
    @apply relative inline whitespace-pre-wrap break-words text-start;
    font:
      14px -apple-system,
      BlinkMacSystemFont,
      "Segoe UI",
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
  }

  .one-line {
    @apply max-w-full truncate;
  }

  .some-lines {
    @apply max-w-full overflow-clip text-ellipsis;
    display: -webkit-box;
    -webkit-box-orient: vertical;
  }
}

:focus-visible,
.focus-on-face:focus-visible > * {
  outline: 2px solid theme("colors.you");
  outline-offset: 1px;
  /* Sets the ring off from the green band, the toast and the map. */
  box-shadow: 0 0 0 4px theme("colors.card");
}

/* A control that is larger than it looks rings its face, which its bar does not clip. */
.focus-on-face:focus-visible {
  outline: none;
  box-shadow: none;
}

/* What reaches the screen's edges has its ring inside, over its content. */
.focus-inside:focus-visible::after,
.leaflet-container:focus-visible::after {
  content: "";
  position: absolute;
  inset: 0;
  z-index: 1000;
  border: 3px solid theme("colors.you");
  pointer-events: none;
}

/* Where the browser can, it keeps a covered screen's styles and layout, so that uncovering it only paints. */
@layer utilities {
  .covered {
    @apply invisible supports-[content-visibility:hidden]:visible;
    content-visibility: hidden;
  }
}
