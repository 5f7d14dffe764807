import { z } from "zod";
import {
  cameraNameSchema,
  displayNameSchema,
  emailSchema,
  idSchema,
  passwordSchema,
  siteNameSchema,
  sixDigitCodeSchema,
  wifiPasswordSchema,
  wifiSsidSchema,
} from "./inputs.js";
import { LIMITS } from "./limits.js";
import { SHARED_ROLES } from "./roles.js";

const typedPassword = z
  .string("Enter your password.")
  .max(LIMITS.passwordMax, "That is too long to be your password.");

export const codeRequestForm = z.object({ email: emailSchema });

export const codeForm = z.object({ code: sixDigitCodeSchema });

export const codeVerifyForm = codeRequestForm.extend(codeForm.shape);

export const signUpForm = codeRequestForm.extend({ password: passwordSchema });

export const signInForm = codeRequestForm.extend({
  password: typedPassword.min(1, "Enter your password."),
});

export const passwordForm = z.object({
  password: passwordSchema,
  currentPassword: typedPassword.optional(),
});

export const profileForm = z.object({ displayName: displayNameSchema });

export const siteForm = z.object({ name: siteNameSchema });

export const cameraForm = z.object({
  name: cameraNameSchema,
  siteId: idSchema.nullable().default(null),
});

export const roleForm = z.object({
  role: z.enum(SHARED_ROLES, "Choose operator or viewer."),
});

export const inviteForm = roleForm.extend({ email: emailSchema });

export const wifiForm = z.discriminatedUnion("wifiMode", [
  z.object({ wifiMode: z.literal("hotspot") }),
  z.object({
    wifiMode: z.literal("network"),
    wifiSsid: wifiSsidSchema,
    wifiPassword: wifiPasswordSchema,
  }),
]);
