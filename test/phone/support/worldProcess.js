import { makeAccount } from "../../../dev/seed/index.js";
import { startTestStack } from "../../browser/support/stack.js";

const stack = await startTestStack();
const { email, password } = await makeAccount(stack);
const camera = await stack.farm.add(JSON.parse(process.argv[2]));

process.once("disconnect", stack.close);
process.send({
  apiUrl: stack.apiUrl,
  airUrl: stack.airUrl,
  account: { email, password },
  camera: camera.describe(),
});
