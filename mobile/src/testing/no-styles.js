// Jest has no layout, so the style sheet is left out.
