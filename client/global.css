@tailwind base;
@tailwind components;
@tailwind utilities;

:focus-visible {
  outline: 2px solid theme("colors.you");
  outline-offset: 1px;
}
