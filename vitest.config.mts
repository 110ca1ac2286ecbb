import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{src,dev,test,tools,plugins}/**/*.test.ts"],
    testTimeout: 60_000,
  },
});
