import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import express, { Router } from "express";

const { resolve } = createRequire(import.meta.url);

/** The workbench page, and the colours and typeface that it shares with the app. */
export const pageRoutes = () =>
  Router()
    .use(express.static(join(import.meta.dirname, "page")))
    .use("/fonts", express.static(dirname(resolve("@expo-google-fonts/inter"))))
    .get("/theme.js", express.static(dirname(resolve("../../app/theme.js"))));
