import { alterTable } from "./schema.js";

/** A script that signs in is neither iOS nor Android. */
export const up = ({ context }) =>
  alterTable(context, "devices ALTER platform DROP NOT NULL");
