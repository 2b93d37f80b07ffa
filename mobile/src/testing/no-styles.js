// Metro compiles the style sheet for a phone; under Jest, styles.ts does.
