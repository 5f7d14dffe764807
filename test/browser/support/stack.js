import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import express from "express";
import { listenOnLoopback } from "../../../dev/listen.js";
import { startStack } from "../../../dev/stack.js";
import { createTestDatabase } from "../../support/database.js";
import { WEB_BUILD } from "./build.js";

const serveWebBuild = () =>
  listenOnLoopback(
    express()
      .use(express.static(WEB_BUILD))
      .use((request, response) =>
        response.sendFile("index.html", { root: WEB_BUILD }),
      ),
  );

/** The dev stack on free ports, with an empty database and the exported app. */
export async function startTestStack() {
  const [database, dataDir, app] = await Promise.all([
    createTestDatabase(),
    mkdtemp(join(tmpdir(), "gloaming-")),
    serveWebBuild(),
  ]);
  const stack = await startStack({
    databaseUrl: database.url,
    dataDir,
    appUrl: app.url,
  });

  return {
    ...stack,
    async close() {
      await Promise.all([stack.close(), app.close()]);
      await Promise.all([database.drop(), rm(dataDir, { recursive: true })]);
    },
  };
}
