import { expect, test as base } from "@playwright/test";
import { App } from "./App";

/** Every test also fails on console noise, and on any request beyond the app's own files. */
export const test = base.extend<{ app: App }>({
  app: async ({ page, context, baseURL }, run) => {
    const complaints: string[] = [];
    page.on("console", (message) => complaints.push(`console: ${message.text()}`));
    page.on("pageerror", (error) => complaints.push(`error: ${error.message}`));
    page.on("websocket", (socket) => complaints.push(`socket: ${socket.url()}`));
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        complaints.push(`request: ${route.request().url()}`);
        return route.abort();
      },
    );

    await run(new App(page));
    expect(complaints).toEqual([]);
  },
});

export { expect };
