@tailwind base;
@tailwind components;
@tailwind utilities;

body {
  background: var(--page);
}

:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

/* Icons are glyphs. As on a phone, they keep their size when text grows. */
.glyph {
  text-size-adjust: 100%;
  flex-shrink: 0;
  user-select: none;
}
